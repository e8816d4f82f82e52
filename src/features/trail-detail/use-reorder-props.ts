import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type {
  ReorderableListProps,
  ReorderableListReorderEvent as Drop,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { TrailItem } from '@/core/trail';

const REPORT_WAIT_MS = 100;

/** The pan cancels any press once it starts, so it leaves a finger this much room to wobble. */
const TAP_SLOP: [number, number] = [-10, 10];

/** The list's own fade would outlast a drop, and stay on the row that takes the old slot. */
const UNANIMATED = { opacity: 1, transform: [] };

type ReorderProps = Pick<
  ReorderableListProps<TrailItem>,
  | 'panGesture'
  | 'animationDuration'
  | 'cellAnimations'
  | 'shouldUpdateActiveItem'
  | 'keyExtractor'
  | 'onDragEnd'
  | 'onReorder'
>;

/**
 * The list never reports a row that was let go exactly on its slot. So a drop that goes unreported
 * is finished here, with new keys to reset the shifted rows.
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
    const timer = setTimeout(() => finishUnreported(drop), REPORT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [drop]);

  return {
    // One finger, up and down: sideways is for the rows' swipes and Back, and a pinch for the map.
    panGesture: useMemo(
      () => Gesture.Pan().maxPointers(1).activeOffsetY(TAP_SLOP).failOffsetX(TAP_SLOP),
      [],
    ),
    // The list reports a drop only once the row has glided into its slot.
    animationDuration: 0,
    cellAnimations: UNANIMATED,
    shouldUpdateActiveItem: true,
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
