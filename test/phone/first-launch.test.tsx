import { screen } from '@testing-library/react-native';

import { launchPhone } from '../support/phone';
import { APP_ID } from '../support/settings';

const LISBON = { lat: 38.71, lng: -9.14 };

test('agreeing leads to the tabs and a map that searches, and is remembered at the next launch', async () => {
  const phone = await launchPhone({
    standIn: { videos: [{ id: 'tram28', title: 'Tram 28', ...LISBON }] },
  });
  await screen.findByRole('button', { name: 'Agree and continue' });
  expect(phone.youtube.requests).toEqual([]);

  await phone.agree();
  expect(await screen.findByText('Recent')).toBeOnTheScreen();

  await phone.map.panTo({ ...LISBON, zoom: 12 });
  await screen.findAllByText('Tram 28');
  expect(phone.map.features('marks')).toHaveLength(1);
  const [search] = phone.youtube.requestsTo('search');
  expect(Object.values(search!.headers)).toContain(APP_ID);

  await phone.relaunch();
  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.queryByText('Agree and continue')).not.toBeOnTheScreen();
});
