import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text } from 'react-native';

import { launchPhone } from '../support/phone';
import { APP_ID } from '../support/settings';
import { kmFrom, LISBON } from '../support/towns';

const videos = [
  { id: 'tram', title: 'Riding the 28', ...kmFrom(LISBON, -1, 1) },
  { id: 'tasca', title: 'Lunch', topics: ['Food'], ...kmFrom(LISBON, 1, 1) },
];

test('a pan draws category pins, a tap opens a place, and the ad is told nothing of either', async () => {
  const AdSlot = jest.fn((_props: object) => <Text>An ad</Text>);
  const phone = await launchPhone({ standIn: { videos }, ports: { AdSlot } });
  const drawn = () =>
    phone.map
      .features('marks')
      .map(({ properties }) => properties?.image)
      .sort();
  await phone.agree();

  await phone.map.panTo({ ...LISBON, zoom: 12 });
  await screen.findByText('2 videos in this area');
  expect(drawn()).toEqual(['pin-food', 'pin-travel']);
  expect(Object.values(phone.youtube.requestsTo('search')[0]!.headers)).toContain(APP_ID);

  await phone.map.tap(LISBON);
  await screen.findByText(/^2 videos within 10 km/);
  expect(drawn()).toContain('marker');

  if (Platform.OS === 'android')
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await userEvent.press(screen.getByRole('button', { name: 'Close place' }));
  await waitFor(() => expect(drawn()).not.toContain('marker'));

  expect(screen.getByText('An ad')).toBeOnTheScreen();
  expect(AdSlot.mock.lastCall?.[0]).toEqual({ personalised: false });
});
