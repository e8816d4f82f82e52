import type { Entry } from '@/core/entry';
import { refIdOf } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';

import type { Library } from './library';

/** Joins YouTube's data to drafts, in their order: as the device knows it, or after a refresh. */
export async function resolveEntries(
  { videos, playlists }: Pick<Library, 'videos' | 'playlists'>,
  drafts: readonly ItemDraft[],
  how: 'known' | 'refresh',
): Promise<Entry[]> {
  const idsOf = (kind: ItemDraft['kind']): string[] =>
    drafts.filter((draft) => draft.kind === kind).map(refIdOf);
  const inOrder = {
    video: (await videos[how](idsOf('video'))).values(),
    playlist: (await playlists[how](idsOf('playlist'))).values(),
  };
  return drafts.flatMap((draft): Entry | [] =>
    draft.kind === 'place'
      ? { kind: 'place', refId: refIdOf(draft), place: draft.place }
      : (inOrder[draft.kind].next().value ?? []),
  );
}
