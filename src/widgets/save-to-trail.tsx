import type { ReactNode } from 'react';

import { formatDuration } from '@/core/format';
import { refIdOf, type Trail } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';
import { keepForOffline } from '@/data/library/resolve-entries';
import { DuplicateItemError } from '@/data/library/trail-rows';
import { useServices } from '@/hooks/services';
import { useLibrary } from '@/hooks/use-library';
import { offerUndo, showToast } from '@/ui/toast';

import { TrailPicker } from './trail-picker';

interface SaveToTrailProps {
  /** With `startSec` it is a moment, and choosing a Trail that holds the video moves its start. */
  item: ItemDraft;
  title?: string;
  onClose: () => void;
}

export function SaveToTrail({
  item,
  title = 'Save to Trail',
  onClose,
}: SaveToTrailProps): ReactNode {
  const services = useServices();
  const { trails, trailItems } = services;
  const holders = useLibrary(['holders', item.kind, refIdOf(item)], () => trailItems.holders(item));

  function confirm(trail: Trail): void {
    showToast(`Saved to ${trail.name}`);
    keepForOffline(services, [item]);
  }

  async function saveTo(trail: Trail): Promise<void> {
    try {
      await trailItems.add(trail.id, item);
      confirm(trail);
    } catch (error) {
      const startSec = item.kind === 'video' ? item.startSec : undefined;
      if (!(error instanceof DuplicateItemError) || startSec === undefined) throw error;
      const earlier = await trailItems.setStart(error.itemId, startSec);
      offerUndo(`Starts at ${formatDuration(startSec)} in ${trail.name}`, () =>
        trailItems.setStart(error.itemId, earlier),
      );
    }
  }

  return (
    <TrailPicker
      title={title}
      tickedIds={holders.data}
      onPick={saveTo}
      onCreate={(name) => trails.create({ name, items: [item] }).then(confirm)}
      onClose={onClose}
    />
  );
}
