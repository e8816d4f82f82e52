import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  checked: boolean;
  icon?: LucideIcon;
  onPress: () => void;
}

export function Chip({ label, role, checked, icon, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = checked ? 'ground' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      {icon && <Icon of={icon} size={17} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  checked: { backgroundColor: colors.ink },
}));
