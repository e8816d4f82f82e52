import type { ComponentType, Ref } from 'react';

export interface PlayerHandle {
  /** Moves to that second and plays from there. */
  seekTo: (seconds: number) => void;
}

export type PlayerEvent =
  | { type: 'ready' }
  | { type: 'time'; seconds: number }
  | { type: 'playing' | 'paused' | 'ended' }
  /** YouTube's own error code, or null when the player itself did not load. */
  | { type: 'error'; code: number | null };

export interface PlayerProps {
  ref?: Ref<PlayerHandle>;
  videoId: string;
  startSec: number;
  /** Without it, the player waits at its start for the user. */
  autoplay: boolean;
  /** Turns tracking off. */
  madeForKids: boolean;
  onEvent: (event: PlayerEvent) => void;
}

/** Fills its parent. */
export type Player = ComponentType<PlayerProps>;
