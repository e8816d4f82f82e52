import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { countByKind } from '@/core/count-by-kind';
import { stopsOf } from '@/core/entry';
import type { TrailWithItems } from '@/core/trail';
import { useListSelection } from '@/hooks/use-list-selection';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goToMap } from '@/ui/navigation';
import { space } from '@/ui/theme';
import { MapHeader } from '@/widgets/map-header';

import { useItemMenu } from './item-menu';
import { ItemRow } from './item-row';
import { useReorderProps } from './use-reorder-props';
import { useTrailEdits } from './use-trail-edits';

function NoItems(): ReactNode {
  return (
    <EmptyState
      icon={MapPinPlus}
      title="Nothing in this Trail yet"
      message="Open a video, a place or a playlist, and choose Save to Trail."
    >
      <Button label="Explore the Map" kind="primary" onPress={goToMap} />
    </EmptyState>
  );
}

interface ItemListProps {
  trail: TrailWithItems;
  onPlay: () => void;
  onShare: () => void;
}

export function ItemList({ trail, onPlay, onShare }: ItemListProps): ReactNode {
  const edits = useTrailEdits(trail.items);
  const { items } = edits;
  const menu = useItemMenu(edits);
  const { selected, select, listProps } = useListSelection(items);
  // A dropped row doesn't wait for the map.
  const stops = useDeferredValue(useMemo(() => stopsOf(items), [items]));
  const hasVideos = items.some(({ kind }) => kind === 'video');
  const reorderProps = useReorderProps(edits.move);

  return (
    <>
      <ReorderableList
        {...listProps}
        {...reorderProps}
        data={items}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={NoItems}
        ListHeaderComponent={
          <MapHeader
            title={trail.name}
            summary={countByKind(items)}
            credited={items.some(({ kind }) => kind !== 'place')}
            map={{ stops, onStopPress: ({ number }) => select(number - 1) }}
          >
            {hasVideos && <Button label="Play Trail" icon={Play} kind="primary" onPress={onPlay} />}
            {items.length > 0 && <Button label="Share" icon={Share} onPress={onShare} />}
          </MapHeader>
        }
        renderItem={({ item, index }) => (
          <ItemRow
            item={item}
            number={index + 1}
            selected={item === selected}
            onMenu={menu.open}
            onRemove={edits.remove}
          />
        )}
      />
      {menu.dialog}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.xl } });
