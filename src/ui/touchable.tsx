import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const CHECKABLE_ROLES: unknown[] = ['checkbox', 'radio', 'switch'];

/** The base of everything that can be tapped: large enough for a thumb, and it shows a press. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // React Native for Web lets Space press buttons only, though it is these roles' own key.
  const spaceBar = CHECKABLE_ROLES.includes(role) && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...spaceBar}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
