import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import Film from 'lucide-react-native/icons/film';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { formatDuration } from '@/core/format';
import type { VideoSummary } from '@/core/video';

import { Icon } from './icon';
import { CATEGORY_COLORS } from './palette';
import { Text } from './text';
import { MODEST_GROWTH, radius, space, themedStyles } from './theme';

/** YouTube asks that a thumbnail which starts playback be at least 120 x 70. */
export const THUMBNAIL_WIDTH = 128;

interface ThumbnailProps {
  url?: string | null;
  /** Shown where there is no picture. */
  icon?: LucideIcon;
  /** Marks what is the user's own, such as a place. */
  accented?: boolean;
  width?: DimensionValue;
  children?: ReactNode;
}

export function Thumbnail({
  url,
  icon = Film,
  accented = false,
  width = THUMBNAIL_WIDTH,
  children,
}: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View style={[styles.frame, accented && styles.accented, { width }]}>
      {url && url !== failedUrl ? (
        <Image
          alt=""
          accessibilityLabel=""
          source={url}
          recyclingKey={url}
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <Icon of={icon} size={24} color={accented ? 'accent' : 'quiet'} />
      )}
      {children}
    </View>
  );
}

/** `LIVE`, a duration, or nothing for a premiere. */
export function lengthBadge({ isLive, durationSec }: VideoSummary): string | null {
  if (isLive) return 'LIVE';
  return durationSec === null ? null : formatDuration(durationSec);
}

interface VideoThumbnailProps extends Pick<ThumbnailProps, 'width' | 'children'> {
  video: VideoSummary;
}

export function VideoThumbnail({ video, width, children }: VideoThumbnailProps): ReactNode {
  const styles = useStyles();
  const length = lengthBadge(video);
  return (
    <Thumbnail url={video.thumbnailUrl} width={width}>
      {length && (
        <View style={[styles.badge, video.isLive && styles.live]}>
          <Text variant="badge" color="onMedia" maxFontSizeMultiplier={MODEST_GROWTH}>
            {length}
          </Text>
        </View>
      )}
      {children}
    </Thumbnail>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.fill,
  },
  accented: { backgroundColor: colors.accentFill },
  // No pointer events, or a browser drags the picture instead of its row.
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.mediaBadge,
  },
  live: { backgroundColor: CATEGORY_COLORS.live },
}));
