import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { countByKind } from '@/core/count-by-kind';
import { directionsUrl } from '@/core/directions';
import { routeTo, stopsOf } from '@/core/entry';
import type { NamedPlace } from '@/core/place';
import type { TourEntry } from '@/core/player/tour';
import { messageFor } from '@/core/refusal';
import type { TrailDraft } from '@/core/trail-draft';
import { useEntries } from '@/hooks/use-entries';
import { useIsOnline } from '@/hooks/use-is-online';
import { useListSelection } from '@/hooks/use-list-selection';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { CardSkeletons } from '@/ui/card-skeletons';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { openOutside } from '@/ui/open-outside';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { MapHeader } from '@/widgets/map-header';
import { MiniMap } from '@/widgets/mini-map';
import { OfflineBanner } from '@/widgets/offline-banner';
import { Tour, useTour } from '@/widgets/tour';

import { PreviewItem } from './preview-item';
import { SaveCopyButton } from './save-copy-button';

export function TrailPreview({ trail }: { trail: TrailDraft }): ReactNode {
  const tour = useTour();
  const isOnline = useIsOnline();
  const { entries, error, retry } = useEntries(trail.items);
  const items = useMemo(
    () => (entries ?? []).map((entry, index): TourEntry => ({ ...trail.items[index], ...entry })),
    [entries, trail],
  );
  const stops = useMemo(() => stopsOf(items), [items]);
  const { selected, select, listProps } = useListSelection(items);
  const [shownPlace, showPlace] = useState<(NamedPlace & { stopId: string }) | null>(null);

  if (tour.isPlaying && entries) {
    return <Tour title={trail.name} entries={items} onClose={tour.stop} />;
  }

  if (!entries && !error) {
    return (
      <Screen title="Shared Trail">
        <CardSkeletons />
      </Screen>
    );
  }

  function open(item: TourEntry, index: number): void {
    // Going to the Map would close a Trail that has not been saved, so a place is shown here.
    if (item.kind === 'place') showPlace({ ...item.place, stopId: String(index) });
    else router.navigate(routeTo(item));
  }

  return (
    <Screen title="Shared Trail">
      <OfflineBanner />
      {error && isOnline && (
        <Notice
          icon={TriangleAlert}
          message={messageFor(error, "Couldn't load the titles and pictures.")}
          action={{ label: 'Try again', onPress: retry }}
          style={styles.notice}
        />
      )}
      <FlatList
        {...listProps}
        data={items}
        keyExtractor={(_, index) => String(index)}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <MapHeader
            title={trail.name}
            summary={countByKind(trail.items)}
            credited={trail.items.some(({ kind }) => kind !== 'place')}
            map={{ stops, onStopPress: ({ number }) => select(number - 1) }}
          >
            {trail.items.some(({ kind }) => kind === 'video') && (
              <Button label="Play Trail" icon={Play} onPress={tour.start} />
            )}
            <SaveCopyButton trail={trail} />
          </MapHeader>
        }
        renderItem={({ item, index }) => (
          <PreviewItem
            item={item}
            number={index + 1}
            selected={item === selected}
            onPress={() => open(item, index)}
          />
        )}
      />
      {shownPlace && (
        <Dialog title={shownPlace.name} onClose={() => showPlace(null)}>
          <MiniMap stops={stops} currentId={shownPlace.stopId} style={styles.map} />
          <Text color="quiet">Save a copy to see the videos filmed around each place.</Text>
          <ButtonRow>
            <Button
              label="Directions"
              onPress={() => openOutside(directionsUrl(shownPlace, Platform.OS))}
            />
            <SaveCopyButton trail={trail} />
          </ButtonRow>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.xl },
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
  map: { height: 280, borderRadius: radius.control },
});
