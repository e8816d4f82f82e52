import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import Info from 'lucide-react-native/icons/info';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_KEYWORD_LENGTH, type FilterSettings } from '@/core/filters';
import { useServices } from '@/hooks/services';
import { useSettings } from '@/hooks/use-settings';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { useOnce } from '@/ui/press-guards';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { showToast, showWriteFailure } from '@/ui/toast';
import { useBrowserBack } from '@/ui/use-browser-back';
import { WithButtons } from '@/ui/with-buttons';

import { CategoryChips, ChoiceChips } from './chip-groups';
import { LENGTHS, ORDERS, SAFE_SEARCH_LEVELS, UPLOAD_TIMES } from './choices';
import { LanguageField } from './language-field';
import { RadiusField } from './radius-field';
import { useFilterForm, type FilterForm } from './use-filter-form';

function Fields({ values, set, problems }: FilterForm): ReactNode {
  const { shared } = useLocalSearchParams();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
      {!!shared && (
        <Notice
          icon={Info}
          message="These are your own filters. Changing them replaces the sender’s for this place."
        />
      )}
      <CategoryChips value={values.categories} onChange={set('categories')} />
      <TextField
        label="Keyword"
        placeholder="Walking tour, sunset, tram…"
        maxLength={MAX_KEYWORD_LENGTH}
        enterKeyHint="done"
        value={values.keyword}
        onChangeText={set('keyword')}
      />
      <RadiusField value={values.radiusKm} onChange={set('radiusKm')} />
      <ChoiceChips label="Sort by" choices={ORDERS} value={values.order} onChange={set('order')} />
      <ChoiceChips
        label="Uploaded"
        choices={UPLOAD_TIMES}
        value={values.uploaded}
        onChange={set('uploaded')}
      />
      {values.uploaded === 'range' && (
        <View style={styles.dates}>
          {(['from', 'to'] as const).map((end) => (
            <View key={end} style={styles.half}>
              <TextField
                label={end === 'from' ? 'From' : 'To'}
                placeholder="YYYY-MM-DD"
                keyboardType="numbers-and-punctuation"
                value={values[end]}
                error={problems[end]}
                onChangeText={set(end)}
              />
            </View>
          ))}
        </View>
      )}
      <ChoiceChips
        label="Length"
        choices={LENGTHS}
        value={values.length}
        onChange={set('length')}
      />
      <LanguageField value={values.language} onChange={set('language')} />
      <ChoiceChips
        label="Safe search"
        choices={SAFE_SEARCH_LEVELS}
        value={values.safeSearch}
        onChange={set('safeSearch')}
      />
    </ScrollView>
  );
}

export function FiltersScreen(): ReactNode {
  const navigation = useNavigation();
  const { settings } = useServices();
  const form = useFilterForm(useSettings().filters);
  const isStored = useRef(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  // A link closes this screen from in front of it, and can't wait for an answer.
  usePreventRemove(form.isChanged, ({ data }) =>
    isStored.current || !navigation.isFocused()
      ? navigation.dispatch(data.action)
      : setHeldExit(data.action),
  );
  useBrowserBack(form.isChanged && !heldExit ? goBack : undefined);

  const store = useOnce(async (filters: FilterSettings) => {
    await settings.update({ filters });
    isStored.current = true;
    goBack();
  }, showWriteFailure);

  function apply(): void {
    const filters = form.submit();
    if (filters) store(filters);
    else showToast('Check the dates under Uploaded.');
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button label="Reset" onPress={form.reset} style={styles.half} />
      <Button label="Apply" kind="primary" onPress={apply} style={styles.main} />
    </View>
  );
  return (
    <Screen title="Filters">
      <WithButtons buttons={buttons}>
        <Fields {...form} />
      </WithButtons>
      {heldExit && (
        <ConfirmDialog
          title="Discard these changes?"
          message="The filters haven’t been applied yet."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(heldExit)}
          onClose={() => setHeldExit(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.xl, padding: space.lg, paddingTop: space.sm },
  dates: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  main: { flex: 2 },
  buttons: { flexDirection: 'row', gap: space.sm },
});
