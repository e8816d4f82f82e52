import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Trail } from '@/core/trail';
import { useServices } from '@/hooks/services';
import { ActionMenu, type MenuAction } from '@/ui/action-menu';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { PromptDialog } from '@/ui/prompt';
import { showToast, showWriteFailure } from '@/ui/toast';

interface TrailMenuOptions {
  /** Shown between Rename and Delete. */
  actions: (trail: Trail) => (MenuAction | false)[];
  onDeleted?: () => void;
}

/** A Trail's menu and the dialogs that it leads to. Render `dialog` anywhere in the screen. */
export function useTrailMenu({ actions, onDeleted }: TrailMenuOptions): {
  open: (trail: Trail) => void;
  dialog: ReactNode;
} {
  const { trails } = useServices();
  const [shown, show] = useState<{ trail: Trail; step: 'menu' | 'rename' | 'delete' } | null>(null);
  const open = (trail: Trail): void => show({ trail, step: 'menu' });
  if (!shown) return { open, dialog: null };

  const { trail, step } = shown;
  const close = (): void => show(null);

  async function remove(): Promise<void> {
    await trails.remove(trail.id);
    showToast(`Deleted ${trail.name}`);
    onDeleted?.();
  }

  const dialogs = {
    menu: (
      <ActionMenu
        title={trail.name}
        actions={[
          { title: 'Rename', icon: Pencil, onPress: () => show({ trail, step: 'rename' }) },
          ...actions(trail),
          {
            title: 'Delete',
            icon: Trash,
            danger: true,
            onPress: () => show({ trail, step: 'delete' }),
          },
        ]}
        onClose={close}
      />
    ),
    rename: (
      <PromptDialog
        title="Rename Trail"
        label="Trail name"
        submitLabel="Save"
        initialText={trail.name}
        onSubmit={(name) => trails.rename(trail.id, name)}
        onClose={close}
      />
    ),
    delete: (
      <ConfirmDialog
        title="Delete this Trail?"
        message={`“${trail.name}” will be deleted with its items and notes. This can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={() => remove().catch(showWriteFailure)}
        onClose={close}
      />
    ),
  };
  return { open, dialog: dialogs[step] };
}
