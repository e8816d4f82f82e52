import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import type { ColorRole } from './palette';
import { radius } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  color?: ColorRole;
}

export function IconButton({ label, icon, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon of={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
