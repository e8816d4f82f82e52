import ListX from 'lucide-react-native/icons/list-x';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { VideoEntry } from '@/core/entry';
import { countOf, joinDetails } from '@/core/format';
import { isLocated } from '@/core/geo';
import { messageFor } from '@/core/refusal';
import { useListSelection } from '@/hooks/use-list-selection';
import { useVideoMarks } from '@/hooks/use-video-marks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { EntryCard } from '@/ui/entry-card';
import { Notice } from '@/ui/notice';
import { openEntry } from '@/ui/navigation';
import { space } from '@/ui/theme';
import { MapHeader } from '@/widgets/map-header';

import type { PlaylistVideos } from './use-playlist-videos';

function More({ error, hasNextPage, isFetching, loadMore }: PlaylistVideos): ReactNode {
  if (!hasNextPage) return null;
  return (
    <>
      {error && (
        <Notice icon={TriangleAlert} message={messageFor(error, 'No more could be loaded.')} />
      )}
      <Button label="Load more" busy={isFetching} onPress={loadMore} />
    </>
  );
}

interface VideoListProps {
  title: string;
  /** How many YouTube says there are, loaded or not. */
  total: number | null;
  entries: VideoEntry[];
  pages: PlaylistVideos;
  action: ReactNode;
  onPlay: () => void;
}

export function VideoList({
  title,
  total,
  entries,
  pages,
  action,
  onPlay,
}: VideoListProps): ReactNode {
  const { selected, select, listProps } = useListSelection(entries);
  // A playlist can hold a video twice, and the map should show it once.
  const videos = useMemo(
    () =>
      [...new Map(entries.map(({ refId, video }) => [refId, video])).values()].filter(
        (video) => !!video,
      ),
    [entries],
  );
  const marks = useVideoMarks(videos.map(({ videoId }) => videoId));

  const loaded = entries.length.toLocaleString('en-US');
  const soFar = total ? `First ${loaded} of ${countOf(total, 'video')}` : `First ${loaded} videos`;
  const summary = joinDetails(
    pages.hasNextPage ? soFar : countOf(entries.length, 'video'),
    `${videos.filter(isLocated).length} on the map`,
  );

  return (
    <FlatList
      {...listProps}
      data={entries}
      keyExtractor={(_, index) => String(index)}
      windowSize={5}
      onEndReached={() => pages.hasNextPage && !pages.error && pages.loadMore()}
      ListHeaderComponent={
        <MapHeader
          title={title}
          summary={summary}
          credited
          map={{
            videos,
            videoMarks: marks,
            onVideosPress: (pressed) =>
              select(
                entries.findIndex(({ refId }) => pressed.some(({ videoId }) => videoId === refId)),
              ),
          }}
        >
          {videos.length > 0 && (
            <Button label="Play all" icon={Play} kind="primary" onPress={onPlay} />
          )}
          {action}
        </MapHeader>
      }
      renderItem={({ item }) => (
        <EntryCard
          entry={item}
          {...marks.get(item.refId)}
          selected={item === selected}
          onPress={() => openEntry(item)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={ListX}
          title="No public videos here"
          message="Look again once some have been added."
        />
      }
      ListFooterComponent={<More {...pages} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm, padding: space.lg } });
