import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import Navigation from 'lucide-react-native/icons/navigation';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { directionsUrl } from '@/core/directions';
import { locationOf, titleOf } from '@/core/entry';
import type { Trail, TrailItem } from '@/core/trail';
import { useServices } from '@/hooks/services';
import { ActionMenu } from '@/ui/action-menu';
import { openOutside } from '@/ui/open-outside';
import { PromptDialog } from '@/ui/prompt';
import { showToast } from '@/ui/toast';
import { TrailPicker } from '@/widgets/trail-picker';

import type { TrailEdits } from './use-trail-edits';

const confirmMove = (trail: Trail): void => showToast(`Moved to ${trail.name}`);

/** An item's menu and the dialogs that it leads to. Render `dialog` anywhere in the screen. */
export function useItemMenu({ items, move, remove }: TrailEdits): {
  open: (item: TrailItem) => void;
  dialog: ReactNode;
} {
  const { trailItems } = useServices();
  const [shown, show] = useState<{ item: TrailItem; step: 'menu' | 'note' | 'move' } | null>(null);
  const open = useCallback((item: TrailItem) => show({ item, step: 'menu' }), []);
  if (!shown) return { open, dialog: null };

  const { item, step } = shown;
  const index = items.findIndex(({ id }) => id === item.id);
  const location = locationOf(item);
  const close = (): void => show(null);

  const dialogs = {
    menu: (
      <ActionMenu
        title={titleOf(item)}
        actions={[
          {
            title: item.note ? 'Edit note' : 'Add note',
            icon: StickyNote,
            onPress: () => show({ item, step: 'note' }),
          },
          index > 0 && { title: 'Move up', icon: ArrowUp, onPress: () => move(index, index - 1) },
          index < items.length - 1 && {
            title: 'Move down',
            icon: ArrowDown,
            onPress: () => move(index, index + 1),
          },
          {
            title: 'Move to another Trail',
            icon: FolderOutput,
            onPress: () => show({ item, step: 'move' }),
          },
          !!location && {
            title: 'Directions',
            icon: Navigation,
            onPress: () => openOutside(directionsUrl(location, Platform.OS)),
          },
          { title: 'Remove', icon: Trash, danger: true, onPress: () => remove(item) },
        ]}
        onClose={close}
      />
    ),
    note: (
      <PromptDialog
        title={titleOf(item)}
        label="Note"
        submitLabel="Save"
        initialText={item.note ?? ''}
        inputProps={{ multiline: true }}
        onSubmit={(note) => trailItems.setNote(item.id, note)}
        onClose={close}
      />
    ),
    move: (
      <TrailPicker
        title="Move to another Trail"
        exceptId={item.trailId}
        onPick={(trail) => trailItems.moveToTrail(item.id, trail.id).then(() => confirmMove(trail))}
        onCreate={(name) => trailItems.moveToNewTrail(item.id, name).then(confirmMove)}
        onClose={close}
      />
    ),
  };
  return { open, dialog: dialogs[step] };
}
