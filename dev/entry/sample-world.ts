import { useSyncExternalStore } from 'react';

import { LIFETIME_MS, type Clock } from '@/core/freshness';
import { createSignal, type Signal } from '@/core/signal';

import { createYouTubeStandIn, type YouTubeStandIn } from '../youtube/service';
import { thumbnailDataUri } from '../youtube/thumbnail';

export type Switches = Record<'slow' | 'offline' | 'outOfQuota' | 'adBanner', boolean>;

/** The stand-in for YouTube, and the switches that the strip sets. */
export interface SampleWorld {
  youtube: YouTubeStandIn;
  now: Clock;
  switches: () => Switches;
  subscribe: Signal['subscribe'];
  turn: (name: keyof Switches, on: boolean) => void;
  restartCams: () => void;
}

const LATENCY_MS = { usual: 150, slow: 3000 };

export function createSampleWorld(): SampleWorld {
  const changed = createSignal();
  let switches: Switches = { slow: false, offline: false, outOfQuota: false, adBanner: false };
  let skippedMs = 0;
  const now: Clock = () => Date.now() + skippedMs;
  const youtube = createYouTubeStandIn({
    now,
    latencyMs: LATENCY_MS.usual,
    thumbnailUrl: thumbnailDataUri,
  });

  return {
    youtube,
    now,
    switches: () => switches,
    subscribe: changed.subscribe,
    turn(name, on) {
      switches = { ...switches, [name]: on };
      const { slow, offline, outOfQuota } = switches;
      youtube.set({ offline, outOfQuota, latencyMs: LATENCY_MS[slow ? 'slow' : 'usual'] });
      changed.emit();
    },
    restartCams() {
      youtube.restartAllStreams();
      // Otherwise the app would go on trusting what it knows of each stream for ten minutes.
      skippedMs += LIFETIME_MS.liveStatus;
    },
  };
}

export function useSwitches(world: SampleWorld): Switches {
  return useSyncExternalStore(world.subscribe, world.switches);
}
