import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './text';
import { radius, size, space, themedStyles, typography, useColors } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.accent}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, !!error && styles.invalid]}
      />
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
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
