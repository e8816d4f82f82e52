import { format } from 'date-fns/format';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { titleOf } from '@/core/entry';
import { formatDuration, formatViews, joinDetails } from '@/core/format';
import { messageFor } from '@/core/refusal';
import type { VideoSummary } from '@/core/video';
import { useIsOnline } from '@/hooks/use-is-online';
import { Notice } from '@/ui/notice';
import { CATEGORY_COLORS } from '@/ui/palette';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { OfflineBanner } from '@/widgets/offline-banner';

import type { VideoLookup } from './use-video';

function Facts({ video }: { video: VideoSummary }): ReactNode {
  const styles = useStyles();
  const { isLive, viewCount, publishedAt, durationSec } = video;
  return (
    <View style={styles.facts}>
      {isLive && (
        <Text variant="badge" color="onMedia" style={styles.live}>
          LIVE
        </Text>
      )}
      <Text variant="caption" color="quiet" style={styles.line}>
        {joinDetails(
          viewCount !== null && formatViews(viewCount),
          format(publishedAt, 'd MMM yyyy'),
          durationSec !== null && formatDuration(durationSec),
        )}
      </Text>
    </View>
  );
}

/** The title and its facts, the actions, and the reason if any of it is missing or old. */
export function Headline(props: VideoLookup & { children: ReactNode }): ReactNode {
  const { entry, isSettled, error, recheck, children } = props;
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.headline}>
      {entry.video || isSettled ? (
        <View style={styles.words}>
          <Text role="heading" variant="heading" selectable>
            {titleOf(entry)}
          </Text>
          {entry.video && <Facts video={entry.video} />}
        </View>
      ) : (
        <View style={styles.words}>
          <View style={[styles.bone, styles.titleBone]} />
          <View style={[styles.bone, styles.factsBone]} />
        </View>
      )}
      {children}
      <OfflineBanner style={styles.line} />
      {error && isOnline && (
        <Notice
          icon={TriangleAlert}
          message={messageFor(error, "This video's details couldn't be loaded.")}
          action={{ label: 'Load details', onPress: recheck }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  headline: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  words: { gap: space.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  line: { flexShrink: 1 },
  live: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: CATEGORY_COLORS.live,
  },
  bone: { borderRadius: radius.thumbnail, backgroundColor: colors.fill },
  titleBone: { width: '85%', height: 26 },
  factsBone: { width: '50%', height: 18 },
}));
