import type { ReactNode } from 'react';

import { Pending } from '@/ui/pending';
import { Screen } from '@/ui/screen';
import { OfflineBanner } from '@/widgets/offline-banner';
import { Tour, useTour } from '@/widgets/tour';

import { usePlaylistVideos } from './use-playlist-videos';
import { VideoList } from './video-list';

interface PlaylistViewProps {
  playlistId: string;
  /** What the screen is, and what it shows until `title` is known. */
  heading: string;
  title: string | undefined;
  total?: number | null;
  /** A button beside "Play all". */
  action: ReactNode;
  headerAction?: ReactNode;
}

/** A playlist's videos, on a map and in a list. A channel's uploads are a playlist too. */
export function PlaylistView({
  playlistId,
  heading,
  title = heading,
  total = null,
  action,
  headerAction,
}: PlaylistViewProps): ReactNode {
  const pages = usePlaylistVideos(playlistId);
  const tour = useTour();
  const entries = pages.data;

  if (entries && tour.isPlaying) {
    return (
      <Tour
        title={title}
        entries={entries}
        hasMore={pages.hasNextPage}
        onNeedMore={pages.loadMore}
        onClose={tour.stop}
      />
    );
  }
  return (
    <Screen title={entries ? heading : title} actions={headerAction}>
      <OfflineBanner />
      {entries ? (
        <VideoList {...{ title, total, entries, pages, action }} onPlay={tour.start} />
      ) : (
        <Pending query={pages} failureTitle="These videos couldn't be loaded" />
      )}
    </Screen>
  );
}
