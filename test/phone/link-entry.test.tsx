import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { appLink, webLink } from '@/core/links/write-link';

import { launchPhone } from '../support/phone';
import { WEB_URL } from '../support/settings';

const NAME = 'Salt & Pepper 50% + No. #1';
const PLACE = { kind: 'place', place: { lat: 38.7, lng: -9.1, name: NAME } } as const;
const standIn = { videos: [{ id: 'abc123' }, { id: 'other' }] };

const heading = (name: string) => screen.findByRole('heading', { name });
const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

/** The Map shows a place once it knows its own size and that of the bar above it. */
async function layOutMap(phone) {
  await phone.map.ready();
  const pill = await screen.findByRole('button', { name: 'Search places' });
  fireEvent(pill, 'layout', { nativeEvent: { layout: { width: 390, height: 110 } } });
}

async function expectOnlyTheMap() {
  expect(await screen.findByRole('button', { name: 'Search places' })).toBeOnTheScreen();
  await waitFor(() => expect(router.canGoBack()).toBe(false));
}

test('a video link opens Video Detail, cold and warm, and Back leads to the Map', async () => {
  const phone = await launchPhone({ launchUrl: 'app://video/abc123', standIn });
  await screen.findByRole('button', { name: 'Agree and continue' });
  expect(phone.youtube.requests).toEqual([]);
  await phone.agree();
  await heading('Video abc123');
  expect(await phone.player.state()).toMatchObject({ videoId: 'abc123', playing: true });
  await press('Back');
  await expectOnlyTheMap();

  await userEvent.press(screen.getByText('Recent'));
  await phone.openLink('app://video/abc123');
  await heading('Video abc123');
  await phone.openLink(`${WEB_URL}/video/other?t=90`);
  await heading('Video other');
  expect(await phone.player.state()).toMatchObject({ videoId: 'other', seconds: 90 });
  await press('Back');
  await expectOnlyTheMap();
});

test('a link that arrives while the agreement is showing lands after it', async () => {
  const phone = await launchPhone({ standIn });
  await screen.findByRole('button', { name: 'Agree and continue' });
  await phone.openLink('app://video/abc123');
  await phone.agree();
  await heading('Video abc123');
  await press('Back');
  await expectOnlyTheMap();
});

test.each([appLink(PLACE), webLink(PLACE, WEB_URL)])(
  'a place keeps its name through %s, cold and repeated',
  async (link) => {
    const phone = await launchPhone({ launchUrl: link, standIn });
    await phone.agree();
    await layOutMap(phone);
    await heading(NAME);
    await press('Share place');
    expect(phone.device.sharedTexts).toEqual([expect.stringContaining(link)]);

    await userEvent.press(screen.getByRole('button', { name: /^Close/ }));
    await waitFor(() => expect(screen.queryByText(NAME)).not.toBeOnTheScreen());
    await phone.openLink(link);
    await heading(NAME);
    await expectOnlyTheMap();
  },
);

test.each([
  'app://place?lat=&lng=',
  'app://place?lat=91&lng=0',
  'app://video/',
  'app://video/a%ZZ',
])('a launch by %s says that it is not recognised, and shows the Map', async (launchUrl) => {
  const phone = await launchPhone({ launchUrl, standIn });
  await phone.agree();
  expect(await screen.findByText('Link not recognised')).toBeOnTheScreen();
  await expectOnlyTheMap();
  expect(phone.youtube.requests).toEqual([]);
});

test('a map link that holds only a name starts a search for it', async () => {
  const phone = await launchPhone({ launchUrl: 'geo:0,0?q=Gullfoss', standIn });
  await phone.agree();
  expect(await screen.findByDisplayValue('Gullfoss')).toBeOnTheScreen();
});

test('addresses that the system uses for itself are not bad links, and close nothing', async () => {
  const launchUrl = 'app://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081';
  const phone = await launchPhone({ launchUrl, standIn });
  await phone.agree();
  await phone.openLink('app://video/abc123');
  await heading('Video abc123');
  for (const address of ['app://', 'app:///', 'app://expo-sharing']) await phone.openLink(address);
  await heading('Video abc123');
  expect(screen.queryByText('Link not recognised')).not.toBeOnTheScreen();

  await phone.openLink('app://settings');
  expect(await screen.findByText('Link not recognised')).toBeOnTheScreen();
  await expectOnlyTheMap();
});

test('a Trail link opens a preview, and two quick taps save one copy', async () => {
  const items = [{ kind: 'video', videoId: 'abc123', note: 'Tram 28' }, PLACE];
  const link = appLink({ kind: 'trail', trail: { name: 'Café / Sé', items } });
  const phone = await launchPhone({ launchUrl: link.slice(0, -20), standIn });
  await phone.agree();
  expect(await screen.findByText(/cut short/)).toBeOnTheScreen();

  await phone.openLink(link);
  await heading('Café / Sé');
  for (const text of ['Video abc123', 'Tram 28', NAME]) await screen.findByText(text);
  const save = screen.getByRole('button', { name: 'Save a copy' });
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  await screen.findByRole('button', { name: 'Share' });

  await phone.openLink('app://video/other');
  await press('Save to Trail');
  expect(await screen.findAllByText(/Café \/ Sé/)).toHaveLength(1);
});

if (process.env.EXPO_OS === 'android') {
  test('a launch link that Android is slow to report still opens', async () => {
    jest.mocked(Linking.getInitialURL).mockReturnValue(new Promise(() => {}));
    const phone = await launchPhone({ launchUrl: 'app://video/abc123', standIn });
    await phone.agree();
    expect(await heading('Video abc123')).toBeOnTheScreen();
  });

  test('text shared from another app opens its link once, cold and warm', async () => {
    const phone = await launchPhone({ incomingText: 'See https://youtu.be/abc123?si=x.', standIn });
    await phone.agree();
    await heading('Video abc123');
    expect(phone.device.incomingText).toBeNull();

    phone.device.incomingText = 'Gullfoss\nhttps://maps.app.goo.gl/AbC123';
    await phone.openLink('app://expo-sharing');
    expect(await screen.findByText(/short link holds no position/)).toBeOnTheScreen();
    await expectOnlyTheMap();

    await layOutMap(phone);
    phone.device.incomingText = 'https://www.google.com/maps/place/Gullfoss/@64.32,-20.13,14z';
    await phone.openLink('app://expo-sharing');
    await heading('Gullfoss');
  });
}
