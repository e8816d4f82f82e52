import type { ReactNode } from 'react';

import { isAboutTheVideo } from '@/core/player/obstacle';
import type { TourVideo } from '@/core/player/tour';
import { keepForOffline } from '@/data/library/resolve-entries';
import { useServices } from '@/hooks/services';
import { useEntries } from '@/hooks/use-entries';

import { VideoPlayer } from './player';
import { recordVideoView } from './record-view';

interface TourPlayerProps {
  stop: TourVideo;
  onEnded: () => void;
  onRefused: () => void;
}

/** Plays one stop of a tour. */
export function TourPlayer({ stop, onEnded, onRefused }: TourPlayerProps): ReactNode {
  const services = useServices();
  const videoId = stop.refId;
  const lookup = useEntries(stop.video ? [] : [{ kind: 'video', videoId }]);
  const [found] = lookup.entries ?? [];

  async function remember(): Promise<void> {
    await recordVideoView(services.recent, videoId);
    keepForOffline(services, [{ kind: 'video', videoId }]);
  }

  return (
    <VideoPlayer
      entry={found?.kind === 'video' ? found : stop}
      isLookingUp={lookup.isRefreshing}
      startSec={stop.startSec}
      onStarted={remember}
      onEnded={onEnded}
      onError={(obstacle) => isAboutTheVideo(obstacle) && onRefused()}
    />
  );
}
