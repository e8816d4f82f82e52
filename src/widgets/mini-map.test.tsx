import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { ServicesContext } from '@/hooks/services';
import { createPhoneMap } from '@/platform/phone/map';

import { driveMapbox } from '../../test/support/native/mapbox';
import { MiniMap } from './mini-map';

const SUVA = { id: 'suva', number: 1, lat: -18.14, lng: 178.44 };
const APIA = { id: 'apia', number: 2, lat: -13.83, lng: -171.76 };
const AUCKLAND = { id: 'auckland', number: 3, lat: -36.85, lng: 174.76 };

async function showMiniMap(props) {
  NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
  const connectivity = { isOnline: () => true, subscribe: () => () => {} };
  const services = { Map: createPhoneMap('pk.test'), connectivity };
  const element = (changes) => (
    <ServicesContext value={services}>
      <MiniMap style={{ flex: 1 }} {...props} {...changes} />
    </ServicesContext>
  );
  const map = driveMapbox();
  render(element());
  await map.ready();
  return { ...map, update: (changes) => act(async () => screen.rerender(element(changes))) };
}

test('with nothing to place it says so', async () => {
  await showMiniMap({ stops: [] });
  expect(screen.getByText('Nothing here has a map position yet')).toBeOnTheScreen();
});

test('it fits a Trail across 180°, reports a pressed stop and travels to the current one', async () => {
  const onStopPress = jest.fn();
  const map = await showMiniMap({ stops: [SUVA, APIA], onStopPress });
  await screen.findByLabelText('Map, 2 stops');
  await map.tap(APIA);
  expect(onStopPress).toHaveBeenCalledWith(APIA);

  await map.update({ currentId: 'apia' });
  expect(await screen.findByLabelText('Map, 1 stop, at stop 2')).toBeOnTheScreen();
});

test("new stops don't take the map from a user who has moved it, until they recentre", async () => {
  const map = await showMiniMap({ stops: [SUVA] });
  await screen.findByLabelText('Map, 1 stop');
  await map.panTo({ lat: 40, lng: 0, zoom: 8 });
  await map.update({ stops: [SUVA, APIA, AUCKLAND] });
  await screen.findByLabelText('Map, no videos');

  fireEvent.press(screen.getByRole('button', { name: 'Recentre map' }));
  expect(await screen.findByLabelText('Map, 3 stops')).toBeOnTheScreen();
});

test('videos that share a spot are handed over together', async () => {
  const videos = ['a', 'b'].map((videoId) => ({ ...SUVA, videoId, categoryId: '1', topics: [] }));
  const onVideosPress = jest.fn();
  const map = await showMiniMap({ videos, onVideosPress });
  await screen.findByLabelText('Map, 2 videos');
  await map.tap(SUVA);
  expect(onVideosPress).toHaveBeenCalledWith(videos);
});
