import { useCallback, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import type { TrailItem } from '@/core/trail';
import { useServices } from '@/hooks/services';
import { offerUndo, showWriteFailure } from '@/ui/toast';

export interface TrailEdits {
  items: TrailItem[];
  move: (from: number, to: number) => void;
  /** Resolves to whether it was removed. */
  remove: (item: TrailItem) => Promise<boolean>;
}

/** A dropped row stays where it fell while the write runs, and goes back if that fails. */
export function useTrailEdits(stored: TrailItem[]): TrailEdits {
  const { trailItems } = useServices();
  const [moved, setMoved] = useState<{ before: TrailItem[]; after: TrailItem[] } | null>(null);
  const items = moved?.before === stored ? moved.after : stored;

  function move(from: number, to: number): void {
    const item = items[from];
    if (!item) return;
    setMoved({ before: stored, after: reorderItems(items, from, to) });
    trailItems.move(item.id, to).catch((error) => {
      setMoved(null);
      showWriteFailure(error);
    });
  }

  const remove = useCallback(
    async (item: TrailItem) => {
      try {
        const removed = await trailItems.remove(item.id);
        offerUndo('Removed from this Trail', () => trailItems.restore(removed));
        return true;
      } catch (error) {
        showWriteFailure(error);
        return false;
      }
    },
    [trailItems],
  );

  return { items, move, remove };
}
