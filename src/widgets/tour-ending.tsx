import Flag from 'lucide-react-native/icons/flag';
import ListVideo from 'lucide-react-native/icons/list-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';

import { PlayerMessage } from './player-message';

interface TourEndingProps {
  title: string;
  /** Given while a playlist has pages to come. */
  onLoadMore?: () => void;
  /** Given unless nothing could be played. */
  onReplay?: () => void;
  onClose: () => void;
}

/** Takes the player's place when a tour has run out of videos. */
export function TourEnding({ title, onLoadMore, onReplay, onClose }: TourEndingProps): ReactNode {
  const back = <Button label="Back to the list" onPress={onClose} />;
  if (onLoadMore) {
    return (
      <PlayerMessage icon={ListVideo} title="More to come" message="Waiting for the next videos.">
        <Button label="Load more" kind="primary" onPress={onLoadMore} />
      </PlayerMessage>
    );
  }
  if (!onReplay) {
    return (
      <PlayerMessage icon={VideoOff} title="Nothing to play" message="No video here can be played.">
        {back}
      </PlayerMessage>
    );
  }
  return (
    <PlayerMessage
      icon={Flag}
      title="End of the tour"
      message={`That was the last video of “${title}”.`}
    >
      <Button label="Play again" kind="primary" onPress={onReplay} />
      {back}
    </PlayerMessage>
  );
}
