import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { parsePlaylistInput } from '@/core/links/parse-input';
import { routeOf } from '@/core/links/route-of';
import { Refusal } from '@/core/refusal';
import { useServices } from '@/hooks/services';
import { PromptDialog } from '@/ui/prompt';

export function AddPlaylistDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { webUrl } = useServices();

  async function open(typed: string): Promise<void> {
    const parsed = parsePlaylistInput(typed, webUrl);
    if (parsed.kind === 'refusal') throw new Refusal(parsed.message);
    router.navigate(routeOf(parsed.destination));
  }

  return (
    <PromptDialog
      title="Add playlist"
      label="Playlist address"
      submitLabel="Open playlist"
      inputProps={{
        placeholder: 'youtube.com/playlist?list=…',
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      onSubmit={open}
      onClose={onClose}
    />
  );
}
