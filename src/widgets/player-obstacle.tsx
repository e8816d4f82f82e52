import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import type { Obstacle } from '@/core/player/obstacle';
import { FAILURE_MESSAGES } from '@/core/youtube-failure';
import { Button } from '@/ui/button';

import { PlayerMessage } from './player-message';

interface Explanation {
  icon: LucideIcon;
  title: string;
  message: string;
  offers: ('retry' | 'youtube')[];
}

const EXPLANATIONS: Record<Obstacle, Explanation> = {
  gone: {
    icon: VideoOff,
    title: FAILURE_MESSAGES.notFound,
    message: 'It has been removed, or made private.',
    offers: [],
  },
  notEmbeddable: {
    icon: ExternalLink,
    title: 'Plays only on YouTube',
    message: "This video can't be played in other apps.",
    offers: ['youtube'],
  },
  notFound: {
    icon: VideoOff,
    title: "The player can't find it",
    message: 'It may have just been removed, or made private.',
    offers: ['youtube'],
  },
  refused: {
    icon: ExternalLink,
    title: "YouTube won't play it here",
    message: 'You can still watch it there.',
    offers: ['youtube'],
  },
  failed: {
    icon: TriangleAlert,
    title: "The video didn't play",
    message: 'The player had a problem, which may pass.',
    offers: ['retry', 'youtube'],
  },
  offline: {
    icon: CloudOff,
    title: 'Playback needs a connection',
    message: "It will play as soon as you're back online.",
    offers: [],
  },
};

interface PlayerObstacleProps {
  obstacle: Obstacle;
  onRetry: () => void;
  onOpenYouTube: () => void;
}

export function PlayerObstacle(props: PlayerObstacleProps): ReactNode {
  const { offers, ...words } = EXPLANATIONS[props.obstacle];
  const buttons = {
    retry: { label: 'Try again', onPress: props.onRetry },
    youtube: { label: 'Play on YouTube', onPress: props.onOpenYouTube },
  };
  return (
    <PlayerMessage {...words}>
      {offers.map((offer, index) => (
        <Button key={offer} {...buttons[offer]} kind={index === 0 ? 'primary' : 'secondary'} />
      ))}
    </PlayerMessage>
  );
}
