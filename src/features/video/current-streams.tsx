import { router } from 'expo-router';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf } from '@/core/format';
import { messageFor } from '@/core/refusal';
import { routes } from '@/core/routes';
import { describeDistance } from '@/core/successors';
import type { KnownVideo } from '@/data/library/videos';
import { useServices } from '@/hooks/services';
import { useVideoMarks } from '@/hooks/use-video-marks';
import { Button } from '@/ui/button';
import { useOneAtATime } from '@/ui/press-guards';
import { SectionHeading } from '@/ui/section-heading';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { offerUndo, showToast, showWriteFailure } from '@/ui/toast';
import { VideoCard } from '@/ui/video-card';

import { useSuccessors } from './use-successors';

/** Some channels run hundreds of cams. */
const SHOWN_AT_FIRST = 3;

interface CurrentStreamsProps {
  ended: KnownVideo;
  isSaved: boolean;
}

/** For a stream that has ended or vanished: what its channel has live now. */
export function CurrentStreams(props: CurrentStreamsProps): ReactNode {
  const { state, wasLive } = props.ended;
  const isOver = wasLive ? state !== 'available' : state === 'ended' && props.isSaved;
  return isOver && <Offer {...props} />;
}

function Offer({ ended, isSaved }: CurrentStreamsProps): ReactNode {
  const styles = useStyles();
  const { trailItems } = useServices();
  const { successors, isLooking, error, next } = useSuccessors(ended);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? successors : successors.slice(0, SHOWN_AT_FIRST);
  const marks = useVideoMarks(shown.map(({ video }) => video.videoId));

  const swapIn = useOneAtATime(async (liveId: string) => {
    try {
      const replaced = await trailItems.replaceVideo(ended.refId, liveId);
      const count = replaced.length;
      if (count === 0) return showToast('Already in this Trail');
      offerUndo(`Swapped into ${count === 1 ? 'your Trail' : countOf(count, 'Trail')}`, () =>
        trailItems.restoreVideo(replaced),
      );
      router.replace(routes.video(liveId));
    } catch (failure) {
      showWriteFailure(failure);
    }
  });

  // One never seen live here may be a plain recording, which needs no word unless there is an offer.
  if (!ended.wasLive && successors.length === 0) return null;

  function status(): string {
    if (isLooking) return "Looking for its channel's current streams…";
    if (error) return messageFor(error, "Its channel's streams couldn't be loaded.");
    if (successors.length > 0) {
      return `Its channel is live now.${isSaved ? ' A swap keeps its place and your note.' : ''}`;
    }
    return next
      ? "None of its channel's latest uploads is live."
      : 'Its channel has nothing live now. Look again another day.';
  }

  const more =
    shown.length < successors.length
      ? { label: `Show all ${successors.length}`, onPress: () => setShowsAll(true) }
      : next;
  return (
    <View style={styles.offer}>
      <SectionHeading>This stream has ended</SectionHeading>
      <Text aria-live="polite" variant="caption" color="quiet" style={styles.inset}>
        {status()}
      </Text>
      {shown.map(({ video, distanceKm }, index) => (
        <View key={video.videoId}>
          <VideoCard
            video={video}
            {...marks.get(video.videoId)}
            remark={distanceKm === null ? null : describeDistance(distanceKm)}
            onPress={() => router.navigate(routes.video(video.videoId))}
          />
          {isSaved && (
            <Button
              label="Swap in"
              aria-label={`Swap in ${video.title}`}
              icon={Replace}
              kind={index === 0 ? 'primary' : 'secondary'}
              onPress={() => swapIn(video.videoId)}
              style={styles.inset}
            />
          )}
        </View>
      ))}
      {more && <Button {...more} kind="plain" busy={isLooking} style={styles.inset} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  inset: { marginHorizontal: space.lg, marginBottom: space.xs },
}));
