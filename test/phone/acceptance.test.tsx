// The acceptance checks, through the phone's adapters. Check 9 is in link-entry.test.tsx.
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { Linking } from 'react-native';

import { createDatabase } from '@/data/database';
import { createPhoneDatabases } from '@/platform/phone/databases';
import { DEFAULT_STORAGE_NAME } from '@/platform/port-options';

import { dragRow } from '../support/native/gestures';
import { closeDatabases } from '../support/native/op-sqlite';
import { nativeViews } from '../support/native/views';
import { launchPhone } from '../support/phone';
import { kmFrom, LISBON, PORTO } from '../support/towns';

const channelId = 'UCslowStreets00000000001';
const videos = [
  { id: 'tram', title: 'Tram', channelId, ...kmFrom(LISBON, -1.5, 1) },
  { id: 'lunch', title: 'Lunch', topics: ['Food'], ...kmFrom(LISBON, 1.5, 1) },
  { id: 'beach', title: 'Beach', ...kmFrom(LISBON, -8, 0) },
  { id: 'bridge', title: 'Bridge', ...PORTO },
];

const press = async (text: string) => userEvent.press(await screen.findByText(text));
const pressLabel = async (label: string | RegExp) =>
  userEvent.press(await screen.findByLabelText(label));

const CARD = /^(\w+), Sample Channel/;
const listed = () =>
  screen.queryAllByLabelText(CARD).map(({ props }) => CARD.exec(props.accessibilityLabel)![1]);
const expectListed = (...titles: string[]) => waitFor(() => expect(listed()).toEqual(titles));

test('checks 1 to 5: a pan, the cache offline and a day later, a tap and a category', async () => {
  let skipped = 0;
  const phone = await launchPhone({
    locationPermission: 'granted',
    standIn: { videos },
    ports: { now: () => Date.now() + skipped },
  });
  const searches = () => phone.youtube.requestsTo('search');
  const images = () => phone.map.features('marks').map(({ properties }) => properties?.image);
  const expectDrawn = (...drawn: string[]) => waitFor(() => expect(images().sort()).toEqual(drawn));
  await phone.agree();
  await phone.map.ready();
  await screen.findByText('Explore this area');
  expect(searches()).toEqual([]);

  // 1. Map query
  await phone.map.panTo({ ...LISBON, zoom: 12.5 });
  await expectDrawn('pin-food', 'pin-travel');
  const card = await screen.findByRole('button', { name: /^Tram,/ });
  for (const text of ['Tram', 'Sample Channel', /1\.2K views/, '0:04:05']) {
    expect(within(card).getByText(text)).toBeOnTheScreen();
  }
  expect(card.findAll(({ props }) => /\/tram\//.test(props.source?.[0]?.uri))).not.toEqual([]);

  // 4. Cache reuse
  await phone.map.panTo({ ...PORTO, zoom: 12.5 });
  await expectListed('Bridge');
  skipped = millisecondsInMinute;
  await phone.setOnline(false);
  await phone.map.panTo({ ...kmFrom(LISBON, 0.1, 0.1), zoom: 12.5 });
  await screen.findByText('2 videos in this area');
  await expectDrawn('pin-food', 'pin-travel');
  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.queryByText(/Couldn't|Try again/)).not.toBeOnTheScreen();
  await phone.setOnline(true);
  expect(searches()).toHaveLength(2);

  // 5. Cache expiry
  const storedAnswers = async () => {
    closeDatabases();
    const file = await createPhoneDatabases(DEFAULT_STORAGE_NAME).openCache();
    return createDatabase(file).query('SELECT key FROM ApiCacheEntry');
  };
  expect(await storedAnswers()).toHaveLength(2);
  skipped = 25 * millisecondsInHour;
  await phone.relaunch();
  await phone.map.panTo({ ...LISBON, zoom: 12.5 });
  await expectDrawn('pin-food', 'pin-travel');
  expect(searches()).toHaveLength(3);
  expect(await storedAnswers()).toHaveLength(1);

  // 2. Tap query
  await phone.relaunch();
  await phone.map.panTo({ ...LISBON, zoom: 12.5 });
  await press('Filters');
  fireEvent(await screen.findByLabelText('Radius'), 'valueChange', 5);
  await press('Apply');
  await screen.findByLabelText('Filters, 1 active');
  // Off the centre, where the pan's own circle would answer it.
  await phone.map.tap(kmFrom(LISBON, 0, -1));
  await screen.findByText(/^2 videos within 5 km/);
  expect(searches().at(-1)?.params).toMatchObject({ locationRadius: '5km' });
  expect(images()).toContain('marker');
  await expectListed('Tram', 'Lunch');

  // 3. Category filter
  for (const label of ['Filters', 'Reset', 'Food', 'Apply']) await press(label);
  expect(await screen.findByLabelText('Filters, 1 active')).toHaveTextContent('Filters1');
  await expectListed('Lunch');
});

test('checks 6 to 8, 10 and 12: saving, the channel, Recent, and an order that lasts', async () => {
  const phone = await launchPhone({ standIn: { videos } });
  await phone.agree();
  await phone.map.panTo({ ...LISBON, zoom: 10 });

  // 6. Create Trail
  await pressLabel(/^Tram,/);
  for (const label of ['Save to Trail', 'New']) await press(label);
  fireEvent.changeText(screen.getByLabelText('Trail name'), 'Lisbon');
  await press('Save');
  await screen.findByText('Saved to Lisbon');

  // 7. Duplicate item
  for (const label of ['Save to Trail', 'Lisbon']) await press(label);
  await screen.findByText('Already in this Trail');

  // 10. Watch on YouTube
  await press('Watch on YouTube');
  expect(phone.device.openedUrls).toEqual([`https://www.youtube.com/channel/${channelId}`]);

  await pressLabel('Back');
  await press('Trails');
  await screen.findByText('Lisbon (1)');

  await press('Map');
  for (const card of [/^Lunch,/, /^Beach,/]) {
    await pressLabel(card);
    for (const label of ['Save to Trail', 'Lisbon']) await press(label);
    await pressLabel('Back');
  }

  // 12. Recent activity
  await press('Recent');
  await screen.findByText('Today');
  await expectListed('Beach', 'Lunch', 'Tram');

  // 8. Reorder
  for (const label of ['Trails', 'Lisbon (3)']) await press(label);
  await expectListed('Tram', 'Lunch', 'Beach');
  await dragRow(2, 0);
  await expectListed('Beach', 'Tram', 'Lunch');
  await screen.findByLabelText('Map, 3 stops');
  await phone.relaunch();
  for (const label of ['Trails', 'Lisbon (3)']) await press(label);
  await expectListed('Beach', 'Tram', 'Lunch');

  await pressLabel('Options for Lunch');
  await press('Move up');
  await expectListed('Beach', 'Lunch', 'Tram');

  const swipesBackAnywhere = nativeViews('RNSScreen').at(-1)?.props.fullScreenSwipeEnabled;
  expect(swipesBackAnywhere).toBe('false');
});

test('check 11: with location denied the world shows, and Locate me leads to Settings', async () => {
  const phone = await launchPhone({ locationPermission: 'denied', standIn: { videos } });
  await phone.agree();
  await phone.map.ready();
  await screen.findByText('Where to?');
  expect(nativeViews('RNMBXCamera')[0]?.props.defaultStop.zoom).toBeLessThan(3);

  await pressLabel('Locate me');
  await screen.findByText('To enable it, open Settings and allow Location for this app.');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(phone.youtube.requests).toEqual([]);
});
