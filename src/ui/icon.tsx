import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from './palette';
import { modestScale, useColors } from './theme';

interface IconProps {
  of: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon(props: IconProps): ReactNode {
  const { of: Glyph, size = 20, color = 'ink' } = props;
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size * modestScale()} color={colors[color]} />
    </View>
  );
});
