import { useState, type ReactNode } from 'react';

import { Button } from '@/ui/button';

import { ChoiceChips } from './chip-groups';
import { LANGUAGES } from './choices';

interface LanguageFieldProps {
  value: string | null;
  onChange: (language: string | null) => void;
}

export function LanguageField({ value, onChange }: LanguageFieldProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const choices = LANGUAGES.filter(([code]) => showsAll || code === null || code === value);
  return (
    <ChoiceChips label="Preferred language" choices={choices} value={value} onChange={onChange}>
      <Button
        label={showsAll ? 'Show fewer' : 'Choose a language'}
        kind="plain"
        aria-expanded={showsAll}
        onPress={() => setShowsAll(!showsAll)}
      />
    </ChoiceChips>
  );
}
