import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './text';
import { MODEST_GROWTH, modestScale, radius, themedStyles, typography } from './theme';

const PADDING = 3;

interface NumberBadgeProps {
  value: number;
  style?: StyleProp<ViewStyle>;
}

/** A disc, which widens for a long number. */
export function NumberBadge({ value, style }: NumberBadgeProps): ReactNode {
  const minWidth = typography.badge.lineHeight * modestScale() + 2 * PADDING;
  return (
    <View style={[useStyles().badge, { minWidth }, style]}>
      <Text variant="badge" color="onAccent" centered maxFontSizeMultiplier={MODEST_GROWTH}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: { padding: PADDING, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
