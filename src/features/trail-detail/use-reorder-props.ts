import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type {
  ReorderableListProps,
  ReorderableListReorderEvent as Drop,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { TrailItem } from '@/core/trail';

const GLIDE_MS = 150;

/** The pan cancels any press once it starts, so it leaves a finger this much room to wobble. */
const TAP_SLOP: [number, number] = [-10, 10];

type ReorderProps = Pick<
  ReorderableListProps<TrailItem>,
  'panGesture' | 'animationDuration' | 'keyExtractor' | 'onDragEnd' | 'onReorder'
>;

/**
 * The list reports a drop when the row has glided into its slot, and never if it was let go exactly
 * on it. So a drop that goes unreported is finished here, with new keys to reset the shifted rows.
 */
export function useReorderProps(move: (from: number, to: number) => void): ReorderProps {
  const [drop, setDrop] = useState<Drop | null>(null);
  const [resets, setResets] = useState(0);
  const isFinished = useRef(false);

  function finish({ from, to }: Drop): void {
    if (!isFinished.current) move(from, to);
    isFinished.current = true;
    setDrop(null);
  }

  const begin = useCallback((ended: Drop) => {
    isFinished.current = false;
    if (ended.from !== ended.to) setDrop(ended);
  }, []);

  const finishUnreported = useEffectEvent((unreported: Drop) => {
    finish(unreported);
    setResets(resets + 1);
  });
  useEffect(() => {
    if (!drop) return;
    const timer = setTimeout(() => finishUnreported(drop), 3 * GLIDE_MS);
    return () => clearTimeout(timer);
  }, [drop]);

  return {
    // One finger, up and down: sideways is for the rows' swipes and Back, and a pinch for the map.
    panGesture: useMemo(
      () => Gesture.Pan().maxPointers(1).activeOffsetY(TAP_SLOP).failOffsetX(TAP_SLOP),
      [],
    ),
    animationDuration: 0,
    keyExtractor: useCallback(({ id }: TrailItem) => `${id} ${resets}`, [resets]),
    onDragEnd: useCallback(
      (ended: Drop) => {
        'worklet';
        scheduleOnRN(begin, ended);
      },
      [begin],
    ),
    onReorder: finish,
  };
}
