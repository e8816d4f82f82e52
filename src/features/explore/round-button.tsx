import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/ui/icon';
import { themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { onMap } from './on-map';

interface RoundButtonProps {
  label: string;
  icon: LucideIcon;
  /** Makes it a switch. */
  checked?: boolean;
  busy?: boolean;
  onPress: () => void;
}

/** A button that floats on the map. */
export function RoundButton({ label, icon, checked, busy, onPress }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, checked && styles.checked]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon of={icon} size={22} color={checked ? 'onAccent' : 'ink'} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...onMap(colors),
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.accent },
}));
