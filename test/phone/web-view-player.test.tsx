import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';

import { PhonePlayer } from '@/platform/phone/player';
import type { PlayerEvent, PlayerHandle, PlayerProps } from '@/ports/player';

import { device, system } from '../support/native/device';
import { driveWebViewPlayer, findWebView } from '../support/native/web-view';
import { APP_ID } from '../support/settings';

async function mount(props?: Partial<PlayerProps>) {
  const events: PlayerEvent[] = [];
  const handle = createRef<PlayerHandle>();
  const element = () => (
    <PhonePlayer
      ref={handle}
      videoId="abc123"
      startSec={0}
      autoplay
      madeForKids={false}
      onEvent={(event) => events.push(event)}
      {...props}
    />
  );
  const { rerender } = render(element());
  return {
    events,
    handle,
    view: await findWebView(),
    player: driveWebViewPlayer(),
    renderAgain: () => rerender(element()),
  };
}

afterEach(() => jest.useRealTimers());

test('it names the app as its origin, and may play inline, unasked and in full screen', async () => {
  const { view } = await mount();
  expect(view.props).toMatchObject({
    source: {
      baseUrl: `https://${APP_ID}`,
      html: expect.stringContaining(`origin=https%3A%2F%2F${APP_ID}`),
    },
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
    mediaPlaybackRequiresUserAction: false,
  });
});

test('a video made for kids comes from the host without tracking', async () => {
  const { player } = await mount({ madeForKids: true });
  expect(await player.state()).toMatchObject({ host: 'www.youtube-nocookie.com' });
});

test('it starts where asked, obeys its handle and reports each second once', async () => {
  const { player, handle, events } = await mount({ startSec: 90 });
  expect(await player.state()).toEqual({
    videoId: 'abc123',
    host: 'www.youtube.com',
    playing: true,
    seconds: 90,
  });

  handle.current?.seekTo(200);
  expect(await player.state()).toMatchObject({ playing: true, seconds: 200 });

  await player.playTo(201.2);
  await player.playTo(201.7);
  await player.end();
  await player.fail(150);
  expect(events.filter(({ type }) => type !== 'playing')).toEqual([
    { type: 'ready' },
    { type: 'time', seconds: 201 },
    { type: 'ended' },
    { type: 'error', code: 150 },
  ]);
});

test('it never plays in the background, even when it finishes loading there', async () => {
  const { player } = await mount();
  system.setAppState('background');
  expect(await player.state()).toMatchObject({ playing: false });

  system.setAppState('active');
  expect(await player.playTo(5)).toMatchObject({ playing: true });
  system.setAppState('background');
  expect(await player.state()).toMatchObject({ playing: false });
});

test('rendering again, as on a rotation, keeps the page', async () => {
  const { player, renderAgain } = await mount();
  await player.playTo(30);
  const { source } = (await findWebView()).props;
  renderAgain();
  expect((await findWebView()).props.source).toEqual(source);
  expect(await player.state()).toMatchObject({ seconds: 30 });
});

test('only its page and that page’s frames load inside, and https links go to the system', async () => {
  const { view } = await mount();
  function loads(url: string, isTopFrame?: boolean) {
    view.props.onShouldStartLoadWithRequest({
      nativeEvent: { url, isTopFrame, lockIdentifier: 1 },
    });
    return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
  }

  expect(loads(`https://${APP_ID}/`, true)).toBe(true);
  expect(loads('https://www.youtube.com/embed/abc123', false)).toBe(true);
  expect(loads('https://www.youtube.com/watch?v=abc123')).toBe(false);
  expect(loads('intent://watch#Intent;end')).toBe(false);
  view.props.onOpenWindow({ nativeEvent: { targetUrl: 'https://www.youtube.com/channel/UC1' } });

  await act(async () => undefined);
  expect(device.openedUrls).toEqual([
    'https://www.youtube.com/watch?v=abc123',
    'https://www.youtube.com/channel/UC1',
  ]);
});

test('markup in an id stays text', async () => {
  const { view } = await mount({ videoId: '"><img src=x>' });
  expect(view.props.source.html).not.toContain('<img');
});

test('a page that stays silent is reported as not loaded, whatever else is posted', async () => {
  jest.useFakeTimers();
  const { view, events } = await mount();
  for (const data of ['not JSON', 'null', '{"name":"time"}'])
    view.props.onMessage({ nativeEvent: { data } });
  expect(events).toEqual([]);
  jest.advanceTimersByTime(20_000);
  expect(events).toEqual([{ type: 'error', code: null }]);
});

test('a WebView whose process is ended is reported as not loaded', async () => {
  const { view, events } = await mount();
  view.props.onContentProcessDidTerminate({ nativeEvent: {} });
  view.props.onRenderProcessGone({ nativeEvent: {} });
  expect(events).toEqual(Array(2).fill({ type: 'error', code: null }));
});
