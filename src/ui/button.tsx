import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import type { ColorRole } from './palette';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'fill', ink: 'ink' },
  danger: { fill: 'danger', ink: 'onAccent' },
  plain: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: ColorRole | null; ink: ColorRole }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  kind?: keyof typeof KINDS;
  /** Shows a spinner and ignores presses, without giving up keyboard focus. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'secondary',
  busy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      onPress={() => busy || onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon of={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
