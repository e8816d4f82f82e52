import Radio from 'lucide-react-native/icons/radio';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { locationOf, titleOf } from '@/core/entry';
import { joinDetails } from '@/core/format';
import { describeSkipped, type TourVideo } from '@/core/player/tour';
import { Button } from '@/ui/button';
import { EntryCard } from '@/ui/entry-card';
import { Icon } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { MODEST_GROWTH, space, themedStyles } from '@/ui/theme';
import { YouTubeCredit } from '@/ui/youtube-credit';

interface NowPlayingProps {
  stop: TourVideo | undefined;
  skipped: readonly TourVideo[];
  /** A word on the places and playlists before it. */
  passed: string | null;
}

export function NowPlaying({ stop, skipped, passed }: NowPlayingProps): ReactNode {
  const styles = useStyles();
  const skips = [describeSkipped(skipped), passed].filter(Boolean).join('. ');
  return (
    <View style={styles.caption}>
      {!!skips && <Notice icon={SkipForward} message={skips} />}
      {stop?.state === 'ended' && (
        <Notice icon={Radio} message="This stream has ended, so this is its recording." />
      )}
      {stop && (
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
          {titleOf(stop)}
        </Text>
      )}
      <View style={styles.byline}>
        {stop && (
          <Text variant="caption" color="quiet" style={styles.shrinks}>
            {joinDetails(
              stop.video?.channelTitle,
              stop.video?.placeLabel,
              !locationOf(stop) && 'No map position',
            )}
          </Text>
        )}
        <YouTubeCredit />
      </View>
      {!!stop?.note && (
        <View style={styles.note}>
          <View style={styles.noteIcon}>
            <Icon of={StickyNote} size={16} color="accent" />
          </View>
          <Text style={styles.fill}>{stop.note}</Text>
        </View>
      )}
    </View>
  );
}

export function UpNext({ stop, onPress }: { stop: TourVideo; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Text role="heading" aria-level={2} variant="label" color="quiet" style={styles.upNext}>
        Up next
      </Text>
      <EntryCard entry={stop} onPress={onPress} />
    </>
  );
}

interface TourControlsProps {
  /** Such as "2 of 7". */
  progress: string;
  /** Each is null when there is nowhere to go. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
}

export function TourControls({ progress, onPrevious, onNext }: TourControlsProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcons = width / fontScale >= 300;
  return (
    <View style={styles.controls}>
      <Button
        label="Previous"
        icon={hasRoomForIcons ? SkipBack : undefined}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
        style={styles.control}
      />
      <Text
        aria-live="polite"
        variant="label"
        centered
        maxFontSizeMultiplier={MODEST_GROWTH}
        style={styles.progress}
      >
        {progress}
      </Text>
      <Button
        label="Next"
        icon={hasRoomForIcons ? SkipForward : undefined}
        kind="primary"
        disabled={!onNext}
        onPress={() => onNext?.()}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },
  caption: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  byline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  note: { flexDirection: 'row', gap: space.sm },
  noteIcon: { paddingTop: space.xs },
  upNext: { paddingHorizontal: space.lg, paddingTop: space.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  control: { flexGrow: 1, paddingHorizontal: space.sm },
  progress: { flexGrow: 1 },
}));
