import { useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { describePassed, tourPosition, tourStops, type TourEntry } from '@/core/player/tour';

import { MiniMap } from './mini-map';
import { PlayerScreen } from './player-screen';
import { TourEnding } from './tour-ending';
import { NowPlaying, TourControls, UpNext } from './tour-parts';
import { TourPlayer } from './tour-player';

/**
 * A tour is its list's own route, pushed again with `?tour=1` and every other parameter, the
 * fragment included. So each kind of Back returns to the list, scrolled as it was.
 */
export function useTour(): { isPlaying: boolean; start: () => void; stop: () => void } {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  return {
    isPlaying: useLocalSearchParams().tour === '1',
    start() {
      // The second tap of a double tap finds the tour in front already.
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.push(name, { ...params, tour: '1' }));
    },
    stop() {
      // A reloaded page has no list behind it.
      if (navigation.getState()?.routes.at(-2)?.name === name) navigation.goBack();
      else navigation.dispatch(StackActions.replace(name, { ...params, tour: undefined }));
    },
  };
}

interface TourProps {
  title: string;
  /** Its places and playlists are passed over, with a word. */
  entries: readonly TourEntry[];
  onClose: () => void;
  hasMore?: boolean;
  /** Called on reaching the last video that has loaded. */
  onNeedMore?: () => void;
}

/** A whole screen that plays videos in order, while a map travels from stop to stop. */
export function Tour({ title, entries, onClose, hasMore, onNeedMore }: TourProps): ReactNode {
  const videos = useMemo(() => entries.filter((entry) => entry.kind === 'video'), [entries]);
  const stops = useMemo(() => tourStops(entries), [entries]);
  const [target, goTo] = useState(0);
  const [refused, setRefused] = useState<ReadonlySet<string>>(new Set());
  const { current, previous, next, skipped } = tourPosition(videos, target, refused);
  const [playing, upNext] = [current, next].map((at) => (at === null ? undefined : videos[at]));
  const advance = (): void => goTo((current ?? target) + 1);

  const needsMore = hasMore && !upNext;
  const askForMore = useEffectEvent(() => onNeedMore?.());
  useEffect(() => {
    if (needsMore) askForMore();
  }, [needsMore, videos.length]);

  const words = useRef<ScrollView>(null);
  useEffect(() => {
    words.current?.scrollTo({ y: 0, animated: false });
  }, [current]);

  const player = playing ? (
    <TourPlayer
      key={`${current} ${playing.refId}`}
      stop={playing}
      onEnded={advance}
      onRefused={() => setRefused(new Set([...refused, playing.refId]))}
    />
  ) : (
    <TourEnding
      title={title}
      onLoadMore={hasMore ? onNeedMore : undefined}
      onReplay={previous === null ? undefined : () => goTo(0)}
      onClose={onClose}
    />
  );

  const passed = describePassed(entries, { previous, current });
  const reached = current === null ? videos.length : current + 1;
  return (
    <PlayerScreen
      title={title}
      onBack={onClose}
      player={player}
      caption={<NowPlaying stop={playing} skipped={skipped} passed={passed} />}
    >
      {(caption) => {
        // Between stops the map keeps one size, however many words each has.
        const sharesPane = caption && playing;
        return (
          <>
            {stops.length > 0 && (
              <MiniMap
                stops={stops}
                currentId={current?.toString()}
                onStopPress={({ id }) => goTo(Number(id))}
                style={sharesPane ? styles.mapStrip : styles.fill}
              />
            )}
            <ScrollView
              ref={words}
              tabIndex={0}
              style={!sharesPane && stops.length > 0 && styles.snug}
            >
              {caption}
              {upNext && <UpNext stop={upNext} onPress={advance} />}
            </ScrollView>
            <TourControls
              progress={`${reached} of ${videos.length}${hasMore ? '+' : ''}`}
              onPrevious={previous === null ? null : () => goTo(previous)}
              onNext={playing ? advance : null}
            />
          </>
        );
      }}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapStrip: { height: '42%' },
  snug: { flexGrow: 0 },
});
