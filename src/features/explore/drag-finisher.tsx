import { ANIMATION_SOURCE, ANIMATION_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { State } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';

/**
 * The sheet notes its stop only at the end of a slide, and one that was dragged all the way needs
 * none. Mounted inside it, this ends such a drag with a slide too small to see.
 */
export function DragFinisher(): null {
  const {
    animatedPosition,
    animatedDetentsState,
    animatedAnimationState,
    animatedContentGestureState,
    animateToPosition,
  } = useBottomSheetInternal();
  useAnimatedReaction(
    () => animatedContentGestureState.get() === State.ACTIVE,
    (isDragging, wasDragging) => {
      if (isDragging || !wasDragging) return;
      const isSliding = animatedAnimationState.get().status === ANIMATION_STATUS.RUNNING;
      const position = animatedPosition.get();
      const isAtStop = animatedDetentsState.get().detents?.includes(position);
      if (isSliding || !isAtStop) return;
      animatedPosition.set(position + 0.01);
      animateToPosition(position, ANIMATION_SOURCE.GESTURE, 0, { duration: 0 });
    },
  );
  return null;
}
