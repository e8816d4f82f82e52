import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SEARCH_RADIUS_KM } from '@/core/geo';
import type { MapFocus } from '@/core/map-focus';
import { describeFilters, searchableName } from '@/core/search/wording';
import type { Explorer } from '@/data/search/explorer';
import { useSettings } from '@/hooks/use-settings';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';

import { PlaceActions } from './place-actions';
import { PlacesToStart } from './places-to-start';
import { isWorldView, type SheetState } from './sheet-words';

export interface ListProps {
  explorer: Explorer;
  state: SheetState;
  onShow: (focus: MapFocus) => void;
}

/** Only some videos have a position, so with fewer than this a search by name is worth offering. */
const FEW = 10;

/** What comes before the cards: a place's actions, or somewhere to start. */
export function ListIntro({ explorer, state, onShow }: ListProps): ReactNode {
  const { filters } = useSettings();
  const { results, selection, placeName } = state;
  const { subject, videos, loading, failure } = results;

  if (selection?.kind === 'stack') return null;
  if (subject?.kind !== 'place') {
    return (
      isWorldView(results) && (
        <View style={styles.intro}>
          <PlacesToStart onShow={onShow} />
        </View>
      )
    );
  }

  const { place, sharedFilters } = subject;
  const hasFew = !loading && !failure && videos.length < FEW;
  const tooLarge = (place.radiusKm ?? 0) > MAX_SEARCH_RADIUS_KM;
  const about = !subject.about && (hasFew || tooLarge) && searchableName(placeName ?? '');

  return (
    <View style={styles.intro}>
      <PlaceActions
        place={{ ...place, name: placeName ?? undefined }}
        filters={sharedFilters ?? filters}
      />
      {sharedFilters && (
        <Notice
          icon={SlidersHorizontal}
          message={`The sender's filters: ${describeFilters(sharedFilters)}`}
          action={{ label: 'Use mine', onPress: () => explorer.openPlace({ place }) }}
        />
      )}
      {about && (
        <Button
          label={`Videos about ${about}`}
          icon={TextSearch}
          onPress={() => explorer.openPlace({ ...subject, about })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
