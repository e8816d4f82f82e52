import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPorts } from '@/platform/create-ports';
import type { Ports } from '@/ports/ports';

import { basemapStyles } from '../basemap/style';
import { SampleAd } from './sample-ad';
import { SamplePlayer } from './sample-player';
import type { SampleWorld } from './sample-world';

/** The platform's own ports, with a stand-in for each one that needs a key or a network. */
export function createSamplePorts(world: SampleWorld): Ports {
  const { youtube } = world;
  const devServer =
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
  return {
    ...createPorts({ mapStyles: basemapStyles(devServer), storageName: 'sample-data' }),
    youtube: { fetch: youtube.fetch, apiKey: 'sample-key', headers: {} },
    connectivity: { isOnline: () => !world.switches().offline, subscribe: world.subscribe },
    Player: (props) => (
      <SamplePlayer key={props.videoId} {...props} video={youtube.video(props.videoId)} />
    ),
    AdSlot: (props) => <SampleAd {...props} world={world} />,
    // A sample video is not on youtube.com, so shared links lead back here.
    webUrl: devServer,
    now: world.now,
  };
}
