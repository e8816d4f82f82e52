import { act, screen } from '@testing-library/react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

/** The mounted native views of that name, oldest first. */
export const nativeViews = (name: string) =>
  screen.UNSAFE_root.findAll(({ type }) => type === name);

function fills(style: StyleProp<ViewStyle>) {
  const { flex, top, bottom } = StyleSheet.flatten(style) ?? {};
  return flex === 1 || (top !== undefined && bottom !== undefined);
}

const laidOut = new WeakSet<object>();

/** Jest lays nothing out. This gives the size of a phone to each view that fills its parent. */
export async function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const waiting = nativeViews('View').filter(
    (view) => view.props.onLayout && fills(view.props.style) && !laidOut.has(view),
  );
  if (waiting.length === 0) return;
  await act(async () => {
    for (const view of waiting) {
      laidOut.add(view);
      view.props.onLayout({ nativeEvent: { layout } });
    }
  });
  await layOut();
}
