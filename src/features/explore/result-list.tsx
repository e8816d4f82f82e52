import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { isLocated } from '@/core/geo';
import { routes } from '@/core/routes';
import type { Results } from '@/core/search/results';
import type { VideoMarks, VideoSummary } from '@/core/video';
import { useVideoMarks } from '@/hooks/use-video-marks';
import { VideoCard } from '@/ui/video-card';

import { ListEnding } from './list-ending';
import { ListIntro } from './list-intro';
import type { ListProps } from './list-props';
import type { MapLayout } from './use-map-layout';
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
function listedFor({ videos, subject }: Results, selection: Selection | null): VideoSummary[] {
  if (selection?.kind !== 'pin') return selection?.videos ?? videos;
  const others = videos.filter(({ videoId }) => videoId !== selection.videos[0]?.videoId);
  // "Show on map" can bring a video from anywhere, which mustn't pass for one of this place's.
  const isStranger = subject?.kind === 'place' && others.length === videos.length;
  return isStranger ? videos : [...selection.videos, ...others];
}

export function ResultList({ layout, ...props }: ListProps & { layout: MapLayout }): ReactNode {
  const { results, selection } = props.state;
  const List = layout.isWide ? FlatList : (BottomSheetFlatList as unknown as typeof FlatList);
  const list = useRef<FlatList<VideoSummary>>(null);
  const videos = useMemo(() => listedFor(results, selection), [results, selection]);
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
      windowSize={layout.isWide || layout.stop === 'full' ? 3 : 1}
    />
  );
}
