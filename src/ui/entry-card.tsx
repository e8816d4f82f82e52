import ListVideo from 'lucide-react-native/icons/list-video';
import MapPin from 'lucide-react-native/icons/map-pin';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { titleOf, type Entry } from '@/core/entry';
import { countOf, formatCoordinates, formatDuration } from '@/core/format';
import type { VideoMarks } from '@/core/video';

import { Card, type CardExtras } from './card';
import { Thumbnail } from './thumbnail';
import { VideoCard } from './video-card';

function describe(entry: Entry): { picture: ReactNode; detail: string; figure?: string | null } {
  if (entry.kind === 'place') {
    return {
      picture: <Thumbnail icon={MapPin} accented />,
      detail: formatCoordinates(entry.place),
    };
  }
  if (entry.state === 'gone') {
    return { picture: <Thumbnail icon={VideoOff} />, detail: 'Removed or private' };
  }
  if (entry.kind === 'video') return { picture: <Thumbnail />, detail: 'Details not loaded yet' };
  const count = entry.playlist?.itemCount ?? null;
  return {
    picture: <Thumbnail url={entry.playlist?.thumbnailUrl} icon={ListVideo} />,
    detail: 'Playlist',
    figure: count === null ? null : countOf(count, 'video'),
  };
}

interface EntryCardProps extends CardExtras, Partial<VideoMarks> {
  entry: Entry & { startSec?: number | null };
}

/** A video, place or playlist, in whatever state YouTube's data about it is. */
export function EntryCard({ entry, ...given }: EntryCardProps): ReactNode {
  const start = entry.startSec ? `Starts at ${formatDuration(entry.startSec)}` : null;
  const extras = { ...given, remark: given.remark ?? start };
  if (entry.kind === 'video' && entry.video) return <VideoCard {...extras} video={entry.video} />;
  return <Card {...extras} {...describe(entry)} title={titleOf(entry)} />;
}
