import type { UseQueryResult } from '@tanstack/react-query';

import type { HiddenChannel } from '@/data/library/hidden-channels';

import { useLibrary } from './use-library';

export function useHiddenChannels(): UseQueryResult<HiddenChannel[]> {
  return useLibrary(['hidden channels'], ({ hiddenChannels }) => hiddenChannels.list());
}
