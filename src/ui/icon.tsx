import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from './palette';
import { modestScale, useColors } from './theme';

interface IconProps {
  of: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ of: Glyph, size = 20, color = 'ink' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size * modestScale()} color={colors[color]} />
    </View>
  );
}
