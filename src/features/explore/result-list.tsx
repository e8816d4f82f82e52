import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { isLocated } from '@/core/geo';
import { routes } from '@/core/routes';
import type { VideoMarks, VideoSummary } from '@/core/video';
import { useVideoMarks } from '@/hooks/use-video-marks';
import { useIsWide } from '@/ui/theme';
import { VideoCard } from '@/ui/video-card';

import { ListEnding } from './list-ending';
import { ListIntro, type ListProps } from './list-intro';
import type { Selection } from './use-selection';

interface ResultCardProps extends Partial<VideoMarks> {
  video: VideoSummary;
  selected: boolean;
}

const ResultCard = memo(function ResultCard(props: ResultCardProps): ReactNode {
  return (
    <VideoCard
      {...props}
      remark={isLocated(props.video) ? null : 'No map position'}
      onPress={() => router.navigate(routes.video(props.video.videoId))}
    />
  );
});

/** A selected pin's card comes first, since a sheet that is half open doesn't scroll. */
function listedFor(videos: VideoSummary[], selection: Selection | null): VideoSummary[] {
  if (selection?.kind !== 'pin') return selection?.videos ?? videos;
  const rank = ({ videoId }: VideoSummary): number =>
    Number(videoId !== selection.videos[0]?.videoId);
  return [...videos].sort((a, b) => rank(a) - rank(b));
}

export function ResultList({ scrolls, ...props }: ListProps & { scrolls: boolean }): ReactNode {
  const { results, selection } = props.state;
  const List = useIsWide() ? FlatList : (BottomSheetFlatList as unknown as typeof FlatList);
  const list = useRef<FlatList<VideoSummary>>(null);
  const videos = useMemo(() => listedFor(results.videos, selection), [results.videos, selection]);
  const marks = useVideoMarks(videos.map(({ videoId }) => videoId));
  const selectedId = selection?.kind === 'pin' && selection.videos[0]?.videoId;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.subject, selection]);

  return (
    <List
      ref={list}
      data={videos}
      keyExtractor={({ videoId }) => videoId}
      renderItem={({ item }) => (
        <ResultCard
          video={item}
          selected={item.videoId === selectedId}
          {...marks.get(item.videoId)}
        />
      )}
      ListHeaderComponent={<ListIntro {...props} />}
      ListFooterComponent={<ListEnding {...props} />}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      // Its header opens dialogs, whose first tap it would otherwise take to close the keyboard.
      keyboardShouldPersistTaps="handled"
      windowSize={scrolls ? 3 : 1}
    />
  );
}
