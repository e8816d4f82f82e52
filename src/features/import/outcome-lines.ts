import { countOf } from '@/core/format';
import type { RestoreOutcome } from '@/data/library/backup';
import { MAX_RECENT } from '@/data/library/recent';

/** What a restore added. None where everything was here already. */
export function gainsOf(outcome: RestoreOutcome): string[] {
  const total = (field: 'isNew' | 'itemsAdded' | 'itemsMerged'): number =>
    outcome.trails.reduce((sum, trail) => sum + Number(trail[field]), 0);
  const line = (count: number, noun: string, rest: string): string[] =>
    count > 0 ? [`${countOf(count, noun)} ${rest}`] : [];
  return [
    ...line(total('isNew'), 'Trail', 'added'),
    ...line(total('itemsAdded'), 'item', 'added to Trails'),
    ...line(total('itemsMerged'), 'item', 'gained a note or a start time'),
    ...line(outcome.recent.added, 'item', 'added to Recent'),
    ...line(outcome.channelsHidden, 'channel', 'hidden'),
    ...(outcome.settingsChanged ? ['Settings restored'] : []),
  ];
}

/** Where the two sides differed, so that nothing seems to be missing. */
export function remarksOn({ trails, recent }: RestoreOutcome): string[] {
  const remarks = trails.flatMap(({ name, nameInBackup, continuedIn }) => [
    ...(name === nameInBackup ? [] : [`“${nameInBackup}” is called “${name}” on this device`]),
    ...continuedIn.map((next) => `What didn't fit in “${name}” is in “${next}”`),
  ]);
  if (recent.leftOut > 0) {
    remarks.push(`Recent holds ${MAX_RECENT}, so it had no room for ${recent.leftOut} more`);
  }
  return remarks;
}
