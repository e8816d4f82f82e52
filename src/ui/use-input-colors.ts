import { Platform, type TextInputProps } from 'react-native';

import { useColors } from './theme';

export function useInputColors(): TextInputProps {
  const { accent, quiet } = useColors();
  return {
    placeholderTextColor: quiet,
    cursorColor: accent,
    selectionHandleColor: accent,
    // iOS thins this colour for the highlight. Android paints it as given, and would hide the text.
    selectionColor: Platform.OS === 'android' ? `${accent}55` : accent,
  };
}
