import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { offerUndo, showToast, ToastHost } from './toast';

const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));

const Hosts = ({ ids }) => (
  <View>
    {ids.map((id) => (
      <ToastHost key={id} />
    ))}
  </View>
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast that comes just as the last one runs out has its own full time', () => {
  render(<ToastHost />);
  act(() => showToast('Saved to Lisbon'));
  pass(3999);
  act(() => {
    showToast("Couldn't save that");
    jest.advanceTimersByTime(1);
  });

  pass(3900);
  expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
  pass(100);
  expect(screen.queryByText("Couldn't save that")).not.toBeOnTheScreen();
});

test('a toast waits for a host, and passes to a newer one for the rest of its time', () => {
  offerUndo('Removed', async () => {});
  pass(60_000);
  render(<Hosts ids={['root']} />);
  pass(5000);

  screen.rerender(<Hosts ids={['root', 'dialog']} />);
  pass(2900);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  pass(100);
  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});
