import type { ReactNode } from 'react';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that can't be undone. Either answer closes it. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="quiet">{message}</Text>
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button label={confirmLabel} kind="danger" onPress={confirm} />
      </ButtonRow>
    </Dialog>
  );
}
