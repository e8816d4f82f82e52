import { act, screen } from '@testing-library/react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

/** The mounted native views of that name, oldest first. */
export const nativeViews = (name: string) =>
  screen.UNSAFE_root.findAll(({ type }) => type === name);

const WINDOW = { width: 390, height: 844 };

/** For a view that takes its height from its content, such as a bar or a row. */
export const ROW_HEIGHT = 96;

function heightOf(style: StyleProp<ViewStyle>) {
  const { flex, height, top, bottom } = StyleSheet.flatten(style) ?? {};
  if (typeof height === 'number') return height;
  return flex || (top !== undefined && bottom !== undefined) ? WINDOW.height : ROW_HEIGHT;
}

const laidOut = new WeakSet<object>();

/** Jest lays nothing out. This gives a size to each view that asks, and stacks the rows of lists. */
export async function layOut() {
  const waiting = nativeViews('View').filter((view) => view.props.onLayout && !laidOut.has(view));
  if (waiting.length === 0) return;
  await act(async () => {
    for (const view of waiting) {
      laidOut.add(view);
      const height = heightOf(view.props.style);
      const layout = { x: 0, y: rowIndexOf(view) * height, width: WINDOW.width, height };
      view.props.onLayout({ nativeEvent: { layout }, persist() {} });
    }
  });
  await layOut();
}

function rowIndexOf({ props, parent }: ReturnType<typeof nativeViews>[number]): number {
  if ('cellKey' in props && 'index' in props) return props.index;
  return parent ? rowIndexOf(parent) : 0;
}
