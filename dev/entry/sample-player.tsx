import Slider from '@react-native-community/slider';
import { Image } from 'expo-image';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/core/format';
import type { PlayerProps } from '@/ports/player';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space, themedStyles, useColors } from '@/ui/theme';

import { lengthInSeconds, type Video } from '../youtube/catalogue';
import { thumbnailDataUri } from '../youtube/thumbnail';
import { usePlayback } from './use-playback';

/** The real player's error codes. */
const NOT_FOUND = 100;
const NOT_EMBEDDABLE = 150;

function Refusing({ code, onEvent }: { code: number } & Pick<PlayerProps, 'onEvent'>): ReactNode {
  const report = useEffectEvent(() => onEvent({ type: 'error', code }));
  useEffect(() => {
    report();
  }, []);
  return null;
}

function Playing({ ref, video, ...props }: PlayerProps & { video: Video }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isLive = video.broadcast === 'live';
  const lengthSec = isLive ? Infinity : lengthInSeconds(video);
  const { seconds, isPlaying, seekTo, pause } = usePlayback(props, lengthSec);
  const picture = useMemo(() => thumbnailDataUri(video.id), [video.id]);
  useImperativeHandle(ref, () => ({ seekTo }));

  return (
    <View role="group" aria-label="Sample player" style={styles.player}>
      <Image source={picture} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <View style={styles.controls}>
        <IconButton
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? Pause : Play}
          color="onMedia"
          onPress={isPlaying ? pause : () => seekTo(seconds % lengthSec)}
        />
        <Text role="timer" variant="badge" color="onMedia">
          {formatDuration(seconds)} / {isLive ? 'LIVE' : formatDuration(lengthSec)}
        </Text>
        {!isLive && (
          <>
            <Slider
              aria-label="Position"
              aria-valuenow={seconds}
              value={seconds}
              maximumValue={lengthSec}
              onSlidingStart={pause}
              onSlidingComplete={seekTo}
              thumbTintColor={colors.onMedia}
              minimumTrackTintColor={colors.onMedia}
              maximumTrackTintColor={colors.outline}
              style={styles.scrubber}
            />
            <IconButton
              label="Skip to the end"
              icon={SkipForward}
              color="onMedia"
              onPress={() => seekTo(lengthSec)}
            />
          </>
        )}
      </View>
    </View>
  );
}

/** Stands in for YouTube's player: the video's thumbnail, over a running clock. */
export function SamplePlayer({ video, ...props }: PlayerProps & { video?: Video }): ReactNode {
  if (!video || video.isPrivate) return <Refusing code={NOT_FOUND} onEvent={props.onEvent} />;
  if (!video.embeddable) return <Refusing code={NOT_EMBEDDABLE} onEvent={props.onEvent} />;
  return <Playing {...props} video={video} />;
}

const useStyles = themedStyles((colors) => ({
  player: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.media },
  controls: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.mediaBadge },
  scrubber: { flex: 1, marginLeft: space.md },
}));
