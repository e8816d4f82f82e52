import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { formatViews } from '@/core/format';
import type { Point } from '@/core/map/mercator';
import type { Pin } from '@/core/map/pin';
import { routes } from '@/core/routes';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { lengthBadge, VideoThumbnail } from '@/ui/thumbnail';
import { Touchable } from '@/ui/touchable';
import { MarkBadges } from '@/ui/video-card';

import { onMap } from './on-map';

/** Placing a card needs its size beforehand, so its text doesn't grow. The list has it full size. */
const ONE_LINE = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;

/** Turns the pointer's outlined corner away from the card. */
function pointingAt({ x, y }: Point): ViewStyle {
  const quarters = [y === 0, x === 1, y === 1, x === 0].indexOf(true);
  const rotate = `${45 + 90 * quarters}deg`;
  return { left: `${100 * x}%`, top: `${100 * y}%`, transform: [{ rotate }] };
}

export const PinCard = memo(function PinCard(props: Pin & { anchor: Point }): ReactNode {
  const { video, saved, watched, anchor } = props;
  const styles = useStyles();
  const views = video.viewCount === null ? null : formatViews(video.viewCount);
  const facts = [video.title, video.channelTitle, views, lengthBadge(video)].filter(Boolean);
  return (
    <Touchable
      aria-label={`On the map: ${facts.join(', ')}`}
      onPress={() => router.navigate(routes.video(video.videoId))}
      style={styles.card}
    >
      <View style={[styles.pointer, pointingAt(anchor)]} />
      <View style={styles.words}>
        <Text {...ONE_LINE} style={styles.title}>
          {video.title}
        </Text>
        <View style={styles.line}>
          <Text {...ONE_LINE} color="quiet" style={styles.channel}>
            {video.channelTitle}
          </Text>
          <Text {...ONE_LINE} color="quiet" style={styles.views}>
            {views && `· ${views}`}
          </Text>
        </View>
      </View>
      <VideoThumbnail video={video} width="100%">
        <MarkBadges saved={saved} watched={watched} />
      </VideoThumbnail>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    ...onMap(colors, colors.outline),
    flex: 1,
    flexDirection: 'column-reverse',
    padding: space.xs,
    borderRadius: radius.control,
  },
  // A turned square on the edge that faces the pin.
  pointer: {
    position: 'absolute',
    width: space.md,
    height: space.md,
    margin: -space.md / 2,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  words: { flex: 1, justifyContent: 'center', paddingHorizontal: 2, paddingTop: space.xs },
  title: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  line: { flexDirection: 'row', gap: 3 },
  channel: { flexShrink: 1, fontSize: 11, lineHeight: 15 },
  views: { flexShrink: 0, fontSize: 11, lineHeight: 15 },
}));
