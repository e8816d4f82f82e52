import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { PhonePlayer } from '@/platform/phone/player';
import type { PlayerProps } from '@/ports/player';

import { nativeViews } from '../support/native/views';
import { launchPhone } from '../support/phone';

const channelId = 'UCslowStreets00000000001';
const standIn = {
  videos: [
    { id: 'tram', channelId },
    { id: 'walk', channelId },
  ],
};

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));
const expectNoPlayer = () => waitFor(() => expect(nativeViews('RNCWebView').length).toBe(0));

const goBack = () =>
  Platform.OS === 'android'
    ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
    : press('Back');

async function openWalk(options?: Parameters<typeof launchPhone>[0]) {
  const phone = await launchPhone({ standIn, launchUrl: 'app://video/walk', ...options });
  await phone.agree();
  await screen.findByRole('heading', { name: 'Description' });
  return phone;
}

test('stops in the background or under a tour, and resumes from the same second', async () => {
  const phone = await openWalk();
  await phone.player.playTo(42);
  await press('Watch on YouTube');
  expect(phone.device.openedUrls).toEqual([`https://www.youtube.com/channel/${channelId}`]);

  await phone.setAppState('background');
  await expectNoPlayer();
  await phone.setAppState('active');
  expect(await phone.player.state()).toMatchObject({ videoId: 'walk', seconds: 42 });

  await phone.player.playTo(50);
  await press('Channel on map');
  await expectNoPlayer();
  await press('Play all');
  expect(await phone.player.state()).toMatchObject({ videoId: 'tram', seconds: 0 });

  await goBack();
  await screen.findByRole('button', { name: 'Play all' });
  await expectNoPlayer();
  await goBack();
  expect(await phone.player.state()).toMatchObject({ videoId: 'walk', seconds: 50 });
});

test('a paused video is still paused on return, until it is played again', async () => {
  const phone = await openWalk();
  await phone.player.playTo(42);
  await phone.player.pause();
  await press('Channel on map');
  await expectNoPlayer();
  await goBack();
  expect(await phone.player.state()).toMatchObject({ seconds: 42, playing: false });

  await phone.player.playTo(50);
  await phone.setAppState('background');
  await expectNoPlayer();
  await phone.setAppState('active');
  expect(await phone.player.state()).toMatchObject({ seconds: 50, playing: true });
});

test('a link to the open video moves to its time, each time that it is opened', async () => {
  const phone = await openWalk();
  for (const playedTo of [10, 120]) {
    await phone.player.playTo(playedTo);
    await phone.openLink('app://video/walk?t=90');
    expect(await phone.player.state()).toMatchObject({ seconds: 90, playing: true });
  }
});

test('the passing of time renders nothing', async () => {
  const onRender = jest.fn();
  const Player = (props: PlayerProps) => (
    <Profiler id="player" onRender={onRender}>
      <PhonePlayer {...props} />
    </Profiler>
  );
  const phone = await openWalk({ ports: { Player } });
  await phone.player.playTo(1);

  onRender.mockClear();
  for (const second of [2, 3, 4]) await phone.player.playTo(second);
  expect(onRender).not.toHaveBeenCalled();

  await press('Save this moment');
  expect(await screen.findByRole('heading', { name: 'Save from 0:00:04' })).toBeOnTheScreen();
  expect(onRender).toHaveBeenCalled();
});

describe('on a small phone', () => {
  const usual = { window: Dimensions.get('window'), screen: Dimensions.get('screen') };
  const small = { ...usual.window, width: 320, height: 568 };
  beforeAll(() => Dimensions.set({ window: small, screen: small }));
  afterAll(() => Dimensions.set(usual));

  const keyboard = (event: string, height: number) =>
    act(async () => {
      const endCoordinates = { width: 320, height, screenX: 0, screenY: 568 - height };
      DeviceEventEmitter.emit(event, { endCoordinates });
    });

  test('the player gives way to a dialog only while the keyboard is open', async () => {
    const phone = await openWalk();
    await press('Save to Trail');
    await press('New');
    await phone.player.playTo(42);

    await keyboard('keyboardDidShow', 253);
    await expectNoPlayer();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();

    await keyboard('keyboardDidHide', 0);
    expect(await phone.player.state()).toMatchObject({ seconds: 42, playing: true });
  });
});
