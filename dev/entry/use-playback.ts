import { useEffect, useEffectEvent, useState } from 'react';

import type { PlayerHandle, PlayerProps } from '@/ports/player';

interface Playback extends PlayerHandle {
  seconds: number;
  isPlaying: boolean;
  pause: () => void;
}

/** A clock that runs as a video would, and reports what a player does. */
export function usePlayback(
  { startSec, autoplay, onEvent }: PlayerProps,
  lengthSec: number,
): Playback {
  const [seconds, setSeconds] = useState(Math.min(startSec, lengthSec));
  const [isPlaying, setIsPlaying] = useState(autoplay);

  function seekTo(wanted: number): void {
    const next = Math.min(Math.floor(wanted), lengthSec);
    setSeconds(next);
    setIsPlaying(next < lengthSec);
    onEvent({ type: 'time', seconds: next });
    if (next === lengthSec) onEvent({ type: 'ended' });
  }

  const reportReady = useEffectEvent(() => onEvent({ type: 'ready' }));
  useEffect(() => {
    reportReady();
  }, []);

  const tick = useEffectEvent(() => seekTo(seconds + 1));
  const reportState = useEffectEvent(() => onEvent({ type: isPlaying ? 'playing' : 'paused' }));
  useEffect(() => {
    reportState();
    if (!isPlaying) return;
    const timer = setInterval(() => tick(), 1000);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return { seconds, isPlaying, seekTo, pause: () => setIsPlaying(false) };
}
