import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PlaceSuggestion } from '@/ports/place-search';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { ChoiceRow } from './choice-row';
import { describeSuggestion } from './describe-suggestion';
import { leaveForSuggestion } from './leave-for';

interface Props {
  query: UseQueryResult<PlaceSuggestion[]>;
}

export function Suggestions({ query }: Props): ReactNode {
  if (!query.data?.length) {
    return (
      <View role="status" aria-live="polite">
        <WhyNone query={query} />
      </View>
    );
  }
  return (
    <View role="list" aria-label="Suggestions">
      {query.data.map((place, index) => (
        <View role="listitem" key={`${place.kind} ${place.name} ${place.lat} ${place.lng}`}>
          <ChoiceRow
            {...describeSuggestion(place)}
            accented={index === 0}
            onPress={() => leaveForSuggestion(place)}
          />
        </View>
      ))}
    </View>
  );
}

function WhyNone({ query }: Props): ReactNode {
  const colors = useColors();
  if (query.isError) {
    return (
      <EmptyState
        spoken
        icon={TriangleAlert}
        title="Place search unavailable"
        message="The list of places couldn't be opened. You can still paste coordinates or a link."
      >
        <Button label="Try again" kind="primary" onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.isPending) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="quiet">Loading places…</Text>
      </View>
    );
  }
  return (
    <EmptyState
      spoken
      icon={SearchX}
      title="No places found"
      message="Check the spelling, or try the nearest town. For a street or a shop, paste its map link."
    />
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: space.md, padding: space.xxl },
});
