import { use, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { VideoEntry } from '@/core/entry';
import { obstacleOfEntry, obstacleOfError, type Obstacle } from '@/core/player/obstacle';
import { youtubeUrls } from '@/core/youtube-urls';
import { useServices } from '@/hooks/services';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PlayerEvent, PlayerHandle, PlayerProps } from '@/ports/player';
import { openOutside } from '@/ui/open-outside';
import { useColors } from '@/ui/theme';

import { PlayerObstacle } from './player-obstacle';
import { PlayerInSightContext } from './player-screen';

export interface VideoPlayerHandle {
  /** Plays from that second: now, or as soon as it can. */
  seekTo: (seconds: number) => void;
  currentSecond: () => number;
}

interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  entry: VideoEntry;
  /** A video that isn't known waits for its lookup, which says whether it is Made For Kids. */
  isLookingUp: boolean;
  startSec?: number | null;
  /** Called once, when it first plays. */
  onStarted?: () => void;
  onEnded?: () => void;
  onError?: (obstacle: Obstacle) => void;
}

/**
 * One video in YouTube's player, or the reason why not, inside a `PlayerScreen`. Out of sight the
 * player is unmounted, which is the one sure way to stop it, and it comes back as it was left:
 * at the same second, and paused if it was.
 */
export function VideoPlayer(props: VideoPlayerProps): ReactNode {
  const { ref, entry, isLookingUp, startSec, onStarted, onEnded, onError } = props;
  const { refId: videoId, video } = entry;
  const colors = useColors();
  const isInSight = use(PlayerInSightContext);
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState<Obstacle | null>(null);
  // A player that lost its connection may have failed for that reason alone.
  if (failure && !isOnline) setFailure(null);

  // Not state: time passes every second, and nothing on screen shows it.
  const second = useRef(startSec ?? 0);
  const isPaused = useRef(false);
  const hasStarted = useRef(false);
  const embed = useRef<EmbedHandle>(null);
  const currentSecond = (): number => (video?.isLive ? 0 : second.current);

  function reload(): void {
    isPaused.current = false;
    setFailure(null);
    setAttempt((count) => count + 1);
  }

  useImperativeHandle(ref, () => ({
    currentSecond,
    seekTo(seconds) {
      second.current = seconds;
      if (!embed.current?.trySeek(seconds)) reload();
    },
  }));

  function onEvent(event: PlayerEvent): void {
    if (event.type === 'time') {
      second.current = event.seconds;
      if (!hasStarted.current) onStarted?.();
      hasStarted.current = true;
    }
    if (event.type === 'playing') isPaused.current = false;
    if (event.type === 'paused') isPaused.current = true;
    if (event.type === 'ended') onEnded?.();
    if (event.type === 'error') {
      const cause = obstacleOfError(event.code);
      setFailure(cause);
      onError?.(cause);
    }
  }

  const obstacle = obstacleOfEntry(entry) ?? (isOnline ? failure : 'offline');
  if (obstacle) {
    const openYouTube = (): void => openOutside(youtubeUrls.video(videoId, currentSecond()));
    return <PlayerObstacle obstacle={obstacle} onRetry={reload} onOpenYouTube={openYouTube} />;
  }
  if (!isInSight) return null;
  if (!video && isLookingUp) {
    return (
      <ActivityIndicator
        aria-label="Loading the video"
        size="large"
        color={colors.onMedia}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  // Where the lookup could not be made, tracking stays off.
  const madeForKids = video?.madeForKids ?? true;
  return (
    <Embed
      key={`${attempt} ${madeForKids}`}
      ref={embed}
      videoId={videoId}
      madeForKids={madeForKids}
      readStart={() => ({ startSec: currentSecond(), autoplay: !isPaused.current })}
      onEvent={onEvent}
    />
  );
}

interface EmbedHandle {
  /** False while the player is loading, when it takes no commands. */
  trySeek: (seconds: number) => boolean;
}

type Start = Pick<PlayerProps, 'startSec' | 'autoplay'>;

interface EmbedProps extends Omit<PlayerProps, 'ref' | keyof Start> {
  ref: Ref<EmbedHandle>;
  readStart: () => Start;
}

/** One load of the player. Its start is read once, since a new start would load it again. */
function Embed({ ref, readStart, onEvent, ...playback }: EmbedProps): ReactNode {
  const { Player } = useServices();
  const [start] = useState(readStart);
  const player = useRef<PlayerHandle>(null);
  const isReady = useRef(false);

  useImperativeHandle(ref, () => ({
    trySeek(seconds) {
      if (isReady.current) player.current?.seekTo(seconds);
      return isReady.current;
    },
  }));

  function receive(event: PlayerEvent): void {
    if (event.type === 'ready') isReady.current = true;
    onEvent(event);
  }

  return <Player {...playback} {...start} ref={player} onEvent={receive} />;
}
