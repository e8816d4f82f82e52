import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import { space } from '@/ui/theme';

import { ChoiceChips } from './chip-groups';
import { LANGUAGES } from './choices';

interface LanguageFieldProps {
  value: string | null;
  onChange: (language: string | null) => void;
}

export function LanguageField({ value, onChange }: LanguageFieldProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const choices = LANGUAGES.filter(([code]) => showsAll || code === null || code === value);
  const toggle = (
    <Button
      label={showsAll ? 'Show fewer' : 'Choose a language'}
      kind="plain"
      aria-expanded={showsAll}
      onPress={() => setShowsAll(!showsAll)}
      style={styles.toggle}
    />
  );
  return (
    <ChoiceChips
      label="Preferred language"
      action={toggle}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({ toggle: { paddingHorizontal: 0, marginVertical: -space.sm } });
