import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';

import type { Trail } from '@/core/trail';
import { useServices } from '@/hooks/services';
import type { MenuAction } from '@/ui/action-menu';
import { showWriteFailure } from '@/ui/toast';

/** For a Trail's menu: the ways in which it can move among those listed. */
export function useMoveActions(listed: readonly Trail[]): (trail: Trail) => (MenuAction | false)[] {
  const { trails } = useServices();
  return (trail) => {
    const index = listed.findIndex(({ id }) => id === trail.id);
    const moveTo = (to: number) => () => trails.move(trail.id, to).catch(showWriteFailure);
    return [
      index > 1 && { title: 'Move to the front', icon: ArrowUpToLine, onPress: moveTo(0) },
      index > 0 && { title: 'Move earlier', icon: ArrowUp, onPress: moveTo(index - 1) },
      index < listed.length - 1 && {
        title: 'Move later',
        icon: ArrowDown,
        onPress: moveTo(index + 1),
      },
    ];
  };
}
