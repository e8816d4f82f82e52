// What Gesture Handler's native half reports for a finger, through the list's own worklets.
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State, type GestureType } from 'react-native-gesture-handler';

import { layOut, ROW_HEIGHT } from './views';

const STEPS = 6;

const nextFrames = () =>
  new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));

function nearestVerticalPan({
  type,
  props,
  parent,
}: ReturnType<typeof screen.getByText>): GestureType {
  const gestures: GestureType[] = type === GestureDetector ? props.gesture.toGestureArray() : [];
  return (
    gestures.find(({ config }) => 'activeOffsetYStart' in config) ?? nearestVerticalPan(parent!)
  );
}

/** Drags a Trail's row by its handle, and lets go a little short of the slot. */
export async function dragRow(from: number, to: number) {
  await layOut();
  const handle = screen.getAllByLabelText('Drag to reorder', { includeHiddenElements: true })[
    from
  ]!;
  const { handlerTag } = nearestVerticalPan(handle);
  const distance = (to - from) * ROW_HEIGHT * 0.95;

  const send = (name: string, share: number, states: object) =>
    act(async () => {
      const finger = { y: (from + 0.5) * ROW_HEIGHT, translationY: share * distance, velocityY: 0 };
      DeviceEventEmitter.emit(name, { handlerTag, ...finger, ...states });
      await nextFrames();
    });
  const change = (oldState: State, state: State, share = 0) =>
    send('onGestureHandlerStateChange', share, { oldState, state });

  await change(State.UNDETERMINED, State.BEGAN);
  handle.props.onResponderGrant();
  await change(State.BEGAN, State.ACTIVE);
  for (let step = 1; step <= STEPS; step++) {
    await send('onGestureHandlerEvent', step / STEPS, { state: State.ACTIVE });
  }
  await change(State.ACTIVE, State.END, 1);
}
