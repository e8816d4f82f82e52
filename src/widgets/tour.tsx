import { useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import Flag from 'lucide-react-native/icons/flag';
import ListVideo from 'lucide-react-native/icons/list-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { tourPosition, tourStops, type TourEntry } from '@/core/player/tour';
import { Button } from '@/ui/button';

import { MiniMap } from './mini-map';
import { PlayerMessage } from './player-message';
import { PlayerScreen } from './player-screen';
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
  /** Its places and playlists are passed over. */
  entries: readonly TourEntry[];
  onClose: () => void;
  hasMore?: boolean;
  /** Called on reaching the last video that has loaded. */
  onNeedMore?: () => void;
}

/** A whole screen that plays videos in order, while a map travels from stop to stop. */
export function Tour({ title, entries, onClose, hasMore, onNeedMore }: TourProps): ReactNode {
  const videos = useMemo(() => entries.filter((entry) => entry.kind === 'video'), [entries]);
  const stops = useMemo(() => tourStops(videos), [videos]);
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

  const back = <Button label="Back to the list" onPress={onClose} />;
  function renderPlayer(): ReactNode {
    if (playing) {
      return (
        <TourPlayer
          key={`${current} ${playing.refId}`}
          stop={playing}
          onEnded={advance}
          onRefused={() => setRefused(new Set([...refused, playing.refId]))}
        />
      );
    }
    if (hasMore) {
      return (
        <PlayerMessage icon={ListVideo} title="More to come" message="Waiting for the next videos.">
          <Button label="Load more" kind="primary" onPress={() => onNeedMore?.()} />
        </PlayerMessage>
      );
    }
    if (previous === null) {
      return (
        <PlayerMessage
          icon={VideoOff}
          title="Nothing to play"
          message="No video here can be played."
        >
          {back}
        </PlayerMessage>
      );
    }
    return (
      <PlayerMessage icon={Flag} title="End of the tour" message={`That was all of “${title}”.`}>
        <Button label="Play again" kind="primary" onPress={() => goTo(0)} />
        {back}
      </PlayerMessage>
    );
  }

  const reached = current === null ? videos.length : current + 1;
  return (
    <PlayerScreen
      title={title}
      onBack={onClose}
      player={renderPlayer()}
      caption={<NowPlaying stop={playing} skipped={skipped} />}
    >
      {(caption) => (
        <>
          {stops.length > 0 && (
            <MiniMap
              stops={stops}
              currentId={current?.toString()}
              onStopPress={({ number }) => goTo(number - 1)}
              style={styles.map}
            />
          )}
          <ScrollView style={caption ? styles.words : styles.upNextOnly}>
            {caption}
            {upNext && <UpNext stop={upNext} onPress={advance} />}
          </ScrollView>
          <TourControls
            progress={`${reached} of ${videos.length}${hasMore ? '+' : ''}`}
            onPrevious={previous === null ? null : () => goTo(previous)}
            onNext={playing ? advance : null}
          />
        </>
      )}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 5 },
  words: { flex: 6 },
  upNextOnly: { flexGrow: 0 },
});
