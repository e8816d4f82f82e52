import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDuration } from '@/core/format';
import { readStartTime } from '@/core/links/start-time';
import { isYouTubeId } from '@/core/youtube-id';
import { youtubeUrls } from '@/core/youtube-urls';
import { useVideoMarks } from '@/hooks/use-video-marks';
import { openOutside } from '@/ui/open-outside';
import { space } from '@/ui/theme';
import { YouTubeCredit } from '@/ui/youtube-credit';
import { BadLink } from '@/widgets/bad-link';
import { VideoPlayer, type VideoPlayerHandle } from '@/widgets/player';
import { PlayerScreen } from '@/widgets/player-screen';
import { SaveToTrail } from '@/widgets/save-to-trail';

import { ChannelSection } from './channel-section';
import { CurrentStreams } from './current-streams';
import { Description } from './description';
import { GoneVideo } from './gone-video';
import { Headline } from './headline';
import { PlaceSection } from './place-section';
import { useVideo } from './use-video';
import { VideoActions } from './video-actions';

export function VideoScreen(): ReactNode {
  const { id, t } = useLocalSearchParams();
  if (!isYouTubeId(id)) return <BadLink />;
  // The router reuses an open screen for the same video at another time.
  return <VideoDetail key={`${id} ${t}`} videoId={id} {...readStartTime(String(t))} />;
}

function VideoDetail({ videoId, startSec }: { videoId: string; startSec?: number }): ReactNode {
  const lookup = useVideo(videoId);
  const { entry } = lookup;
  const { video, description } = entry;
  const isSaved = useVideoMarks([videoId]).get(videoId)?.saved ?? false;
  const player = useRef<VideoPlayerHandle>(null);
  const [saving, setSaving] = useState<{ startSec?: number } | null>(null);

  function playFrom(seconds: number): void {
    if (video?.embeddable) player.current?.seekTo(seconds);
    else openOutside(youtubeUrls.video(videoId, seconds));
  }

  const caption =
    entry.state === 'gone' ? (
      <GoneVideo videoId={videoId} isSaved={isSaved} />
    ) : (
      <Headline {...lookup}>
        <VideoActions
          entry={entry}
          startSec={startSec}
          isSaved={isSaved}
          onSave={() => setSaving({})}
          onSaveMoment={() => setSaving({ startSec: player.current?.currentSecond() })}
        />
      </Headline>
    );

  return (
    <PlayerScreen
      title={<YouTubeCredit />}
      hasDialog={saving !== null}
      caption={caption}
      player={
        <VideoPlayer
          ref={player}
          entry={entry}
          isLookingUp={!lookup.isSettled}
          startSec={startSec}
          // The player's word is a hint. Whether a video is gone or over is for the API to say.
          onEnded={() => video?.isLive && lookup.recheck()}
          onError={lookup.recheck}
        />
      }
    >
      {(placedCaption) => (
        <>
          <ScrollView contentContainerStyle={styles.page}>
            <CurrentStreams ended={entry} isSaved={isSaved} />
            {placedCaption}
            {video && <PlaceSection video={video} />}
            {video && <ChannelSection video={video} />}
            {video && !!description && (
              <Description text={description} durationSec={video.durationSec} onSeek={playFrom} />
            )}
          </ScrollView>
          {saving && (
            <SaveToTrail
              title={
                saving.startSec === undefined
                  ? undefined
                  : `Save from ${formatDuration(saving.startSec)}`
              }
              item={{ kind: 'video', videoId, ...saving }}
              onClose={() => setSaving(null)}
            />
          )}
        </>
      )}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: space.xl } });
