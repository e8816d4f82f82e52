import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Equal from 'lucide-react-native/icons/equal';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { titleOf } from '@/core/entry';
import type { TrailItem } from '@/core/trail';
import { EntryCard } from '@/ui/entry-card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { openEntry } from '@/ui/navigation';
import { Text } from '@/ui/text';
import { size, space, themedStyles } from '@/ui/theme';

const SWIPE_TO_REMOVE = 96;

/** Hidden from screen readers, which have "Move up" and "Move down" in the menu. */
function DragHandle(): ReactNode {
  const styles = useStyles();
  const drag = useReorderableDrag();
  return (
    <View
      aria-hidden
      aria-label="Drag to reorder"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => drag()}
      // Or the list takes the touch as it scrolls, and never hears the end of it.
      onResponderTerminationRequest={() => false}
      style={styles.handle}
    >
      <Icon of={Equal} size={22} color="outline" />
    </View>
  );
}

function RemoveBackdrop(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Icon of={Trash} color="onAccent" />
      <Text variant="label" color="onAccent">
        Remove
      </Text>
    </View>
  );
}

const renderBackdrop = (): ReactNode => <RemoveBackdrop />;

interface ItemRowProps {
  item: TrailItem;
  number: number;
  selected: boolean;
  onMenu: (item: TrailItem) => void;
  onRemove: (item: TrailItem) => Promise<boolean>;
}

export const ItemRow = memo(function ItemRow({ item, onMenu, onRemove, ...card }: ItemRowProps) {
  const styles = useStyles();
  const isDragged = useIsActive();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse ends its swipe with a click on the card.
  const isSwiping = useRef(false);

  async function remove(): Promise<void> {
    if (!(await onRemove(item))) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBackdrop}
      rightThreshold={SWIPE_TO_REMOVE}
      overshootRight={false}
      // A swipe to the right is left to iOS's Back.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={remove}
      childrenContainerStyle={styles.row}
    >
      <EntryCard
        {...card}
        selected={card.selected || isDragged}
        entry={item}
        note={item.note}
        remark={item.kind === 'video' && item.state === 'ended' ? 'Stream ended' : null}
        onPress={() => isSwiping.current || openEntry(item)}
        trailing={
          <View>
            <IconButton
              label={`Options for ${titleOf(item)}`}
              icon={Ellipsis}
              color="quiet"
              onPress={() => onMenu(item)}
            />
            <DragHandle />
          </View>
        }
      />
    </Swipeable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.ground },
  handle: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    // Otherwise a browser takes the drag for a scroll or a selection.
    ...Platform.select<object>({
      web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' },
    }),
  },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.xl,
    backgroundColor: colors.danger,
  },
}));
