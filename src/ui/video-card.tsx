import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatViews } from '@/core/format';
import type { VideoMarks, VideoSummary } from '@/core/video';

import { Card, type CardExtras } from './card';
import { Icon } from './icon';
import { space, themedStyles } from './theme';
import { lengthBadge, VideoThumbnail } from './thumbnail';

/** Sits in a thumbnail's top right corner. */
export function MarkBadges({ saved, watched }: Partial<VideoMarks>): ReactNode {
  const styles = useStyles();
  if (!saved && !watched) return null;
  return (
    <View style={styles.marks}>
      {watched && <Icon of={Eye} size={14} color="onMedia" />}
      {saved && <Icon of={Bookmark} size={14} color="onMedia" />}
    </View>
  );
}

interface VideoCardProps extends CardExtras, Partial<VideoMarks> {
  video: VideoSummary;
}

export function VideoCard({ video, saved, watched, ...extras }: VideoCardProps): ReactNode {
  return (
    <Card
      {...extras}
      title={video.title}
      detail={video.channelTitle}
      figure={video.viewCount === null ? null : formatViews(video.viewCount)}
      badge={lengthBadge(video)}
      marks={[saved && 'Saved', watched && 'Watched']}
      picture={
        <VideoThumbnail video={video}>
          <MarkBadges saved={saved} watched={watched} />
        </VideoThumbnail>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  marks: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    flexDirection: 'row',
    gap: space.xs,
    padding: 3,
    borderRadius: space.xs,
    backgroundColor: colors.mediaBadge,
  },
}));
