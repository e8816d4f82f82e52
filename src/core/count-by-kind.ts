import { countOf } from '@/core/format';
import type { ItemDraft } from '@/core/trail-draft';

/** Such as `60 places`, or `2 places, 5 videos and 1 playlist`. */
export function countByKind(items: readonly Pick<ItemDraft, 'kind'>[]): string {
  const counts = (['place', 'video', 'playlist'] as const).flatMap((kind) => {
    const count = items.filter((item) => item.kind === kind).length;
    return count > 0 ? countOf(count, kind) : [];
  });
  const last = counts.pop() ?? countOf(0, 'item');
  return counts.length > 0 ? `${counts.join(', ')} and ${last}` : last;
}
