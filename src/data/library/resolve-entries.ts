import type { Entry } from '@/core/entry';
import { refIdOf } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';

import type { Library } from './library';

type Stores = Pick<Library, 'videos' | 'playlists'>;

/** Joins YouTube's data to drafts, in their order. `how` names the video store's way of reading. */
export async function resolveEntries(
  { videos, playlists }: Stores,
  drafts: readonly ItemDraft[],
  how: 'known' | 'summaries' | 'refresh',
): Promise<Entry[]> {
  const idsOf = (kind: ItemDraft['kind']): string[] =>
    drafts.filter((draft) => draft.kind === kind).map(refIdOf);
  const inOrder = {
    video: (await videos[how](idsOf('video'))).values(),
    playlist: (await playlists[how === 'known' ? how : 'refresh'](idsOf('playlist'))).values(),
  };
  return drafts.flatMap((draft): Entry | [] =>
    draft.kind === 'place'
      ? { kind: 'place', refId: refIdOf(draft), place: draft.place }
      : (inOrder[draft.kind].next().value ?? []),
  );
}

/** Fetches the details of what was just saved or viewed. If that fails, upkeep does it later. */
export function keepForOffline(stores: Stores, drafts: readonly ItemDraft[]): void {
  resolveEntries(stores, drafts, 'refresh').catch(() => undefined);
}
