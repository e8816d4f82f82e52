import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Dialog } from './dialog';
import { Row } from './row';

export interface MenuAction {
  title: string;
  detail?: string;
  icon: LucideIcon;
  danger?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  /** Those that don't apply can be left as `false`. */
  actions: (MenuAction | false)[];
  /** Called before the chosen action, which is then free to open a dialog of its own. */
  onClose: () => void;
}

export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactNode {
  const [chosen, setChosen] = useState<MenuAction | null>(null);

  function run(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  // iOS drops a modal, picker or share sheet that is presented while another is leaving.
  const choose = Platform.OS === 'ios' ? setChosen : run;

  return (
    <Dialog
      title={title}
      flush
      visible={!chosen}
      onHidden={() => chosen && run(chosen)}
      onClose={onClose}
    >
      {actions.map(
        (action) => action && <Row key={action.title} {...action} onPress={() => choose(action)} />,
      )}
    </Dialog>
  );
}
