import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFilters } from '@/core/search/wording';
import { useSettings } from '@/hooks/use-settings';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';

import type { ListProps } from './list-props';
import { PlaceActions } from './place-actions';
import { PlacesToStart } from './places-to-start';
import { SearchByName } from './search-by-name';
import { isWorldView } from './sheet-words';

/** What comes before the cards: a place's actions, or somewhere to start. */
export function ListIntro(props: ListProps): ReactNode {
  const { explorer, state, onShow } = props;
  const { filters } = useSettings();
  const { results, selection, placeName } = state;
  const { subject } = results;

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
      <SearchByName {...props} slot="beforeCards" />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
