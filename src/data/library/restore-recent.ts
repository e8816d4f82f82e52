import type { BackupView } from '@/core/files/backup-file';
import { withoutDuplicates } from '@/core/trail';
import type { Query } from '@/ports/sql';

import { readRecent } from './backup-rows';
import { MAX_RECENT, recordView } from './recent';

export interface RecentOutcome {
  added: number;
  /** Those that Recent had no room for. */
  leftOut: number;
}

/** Newest first. Each list keeps its own order, which a clock change may have set against its times. */
function interleave(first: readonly BackupView[], second: readonly BackupView[]): BackupView[] {
  const waiting = [...second];
  const woven = first.flatMap((view) => {
    const older = waiting.findIndex(({ viewedAt }) => viewedAt <= view.viewedAt);
    return [...waiting.splice(0, older < 0 ? waiting.length : older), view];
  });
  return [...woven, ...waiting];
}

/** Fills the room that Recent has left, so that none of the device's own entries is pushed out. */
export async function restoreRecent(
  query: Query,
  backedUp: readonly BackupView[],
): Promise<RecentOutcome> {
  const here = await readRecent(query);
  const missing = withoutDuplicates([...here, ...backedUp]).slice(here.length);
  const added = missing.slice(0, MAX_RECENT - here.length);
  if (added.length > 0) {
    for (const view of interleave(here, added).reverse()) {
      await recordView(query, view, view.viewedAt);
    }
  }
  return { added: added.length, leftOut: missing.length - added.length };
}
