import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { activeFilterCount, narrowsResults, type FilterSettings } from '@/core/filters';
import { routes } from '@/core/routes';
import type { Results } from '@/core/search/results';
import { describeFilters } from '@/core/search/wording';
import { useSettings } from '@/hooks/use-settings';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { CardSkeletons } from '@/ui/card-skeletons';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { FailureNotice } from './failure-notice';
import type { ListProps } from './list-props';
import { SurpriseButton } from './places-to-start';
import { SearchByName } from './search-by-name';
import { isWorldView } from './sheet-words';

function adviceFor({ subject, failure, answeredAt }: Results, own: FilterSettings): string {
  if (failure) return 'Areas that you searched today, your Trails and Recent still work.';
  if (!answeredAt && subject?.kind === 'place') return 'Its results are no longer in the cache.';
  if (!answeredAt) return 'Nothing is searched until you choose where.';
  const filters = (subject?.kind === 'place' && subject.sharedFilters) || own;
  if (narrowsResults(filters))
    return `Nothing here matches these filters: ${describeFilters(filters)}.`;
  if (subject?.kind !== 'place') {
    return 'Only some videos are tagged with a position. Zoom out, or move towards a town.';
  }
  return subject.about
    ? 'YouTube found no videos by that name. Try a larger place nearby.'
    : 'No videos are tagged with a position here. A wider radius may find some.';
}

function WaysOn({ explorer, state, onShow }: ListProps): ReactNode {
  const isFiltered = activeFilterCount(useSettings().filters) > 0;
  const { subject, answeredAt } = state.results;
  const widen = (
    <Button
      label="Widen the search"
      icon={SlidersHorizontal}
      onPress={() => router.navigate(routes.filters)}
    />
  );
  if (subject?.kind !== 'place') {
    return (
      <ButtonRow>
        {isFiltered && widen}
        <SurpriseButton onShow={onShow} />
      </ButtonRow>
    );
  }
  if (!answeredAt)
    return <Button label="Search again" onPress={() => explorer.openPlace(subject)} />;
  // A sender's filters aren't the ones that Filters edits. "Use mine" stands above.
  return !subject.sharedFilters && widen;
}

/** What comes after the cards, or in their place: "Load more", skeletons, or what to try next. */
export function ListEnding(props: ListProps): ReactNode {
  const { filters } = useSettings();
  const { results, selection } = props.state;
  const { videos, loading, failure, allowance, hasMore } = results;
  const isPaging = allowance === 'nextPage';
  const isEmpty = videos.length === 0 && !isWorldView(results);

  if (selection?.kind === 'stack') return null;
  if (isEmpty && loading && !isPaging) return <CardSkeletons />;
  return (
    <View style={styles.ending}>
      {isEmpty && <Text color="quiet">{adviceFor(results, filters)}</Text>}
      <SearchByName {...props} slot="afterCards" />
      {isEmpty && !failure && <WaysOn {...props} />}
      {isPaging && failure && <FailureNotice failure={failure} />}
      {(hasMore || (isPaging && failure)) && (
        <Button label="Load more" busy={loading} onPress={props.explorer.loadMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
