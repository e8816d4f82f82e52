import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { space } from '@/ui/theme';

import { DestinationRow } from './destination-row';
import { StartingPoints } from './starting-points';
import { Suggestions } from './suggestions';
import { usePlaceSearch } from './use-place-search';

export function PlaceSearchScreen(): ReactNode {
  const { typed, type, submit, input, suggestions } = usePlaceSearch();
  const field = (
    <SearchField
      label="Search places"
      autoFocus
      value={typed}
      onChangeText={type}
      onSubmitEditing={submit}
      // React Native for Web doesn't know its successor, submitBehavior.
      blurOnSubmit={false}
    />
  );
  return (
    <Screen title={field}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {!input && <StartingPoints />}
        {input?.kind === 'text' && <Suggestions query={suggestions} />}
        {input?.kind === 'destination' && <DestinationRow destination={input.destination} />}
        {input?.kind === 'refusal' && (
          <Notice icon={TriangleAlert} message={input.message} style={styles.refusal} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  refusal: { marginHorizontal: space.lg, marginTop: space.sm },
});
