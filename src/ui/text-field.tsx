import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './text';
import { radius, size, space, themedStyles, typography } from './theme';
import { useInputColors } from './use-input-colors';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
}

const FOCUS_DELAY_MS = Platform.select({
  // It opens no keyboard for a field that is focused before its dialog's window is.
  android: 200,
  // A dialog must first note what had the focus, to hand it back when it closes.
  web: 0,
});

export function TextField({ label, error, autoFocus, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const inputColors = useInputColors();
  const errorId = useId();
  const input = useRef<TextInput>(null);
  const focusesLate = autoFocus && FOCUS_DELAY_MS !== undefined;
  useEffect(() => {
    if (!focusesLate) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={error ? errorId : undefined}
        autoFocus={autoFocus && !focusesLate}
        {...inputColors}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, !!error && styles.invalid]}
      />
      {!!error && (
        <Text id={errorId} role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  input: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    color: colors.ink,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 2.5 * size.target, maxHeight: 4 * size.target, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
