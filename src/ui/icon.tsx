import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import type { ColorRole } from './palette';
import { MODEST_GROWTH, useColors } from './theme';

interface IconProps {
  of: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ of: Glyph, size = 20, color = 'ink' }: IconProps): ReactNode {
  const colors = useColors();
  const growth = Math.min(PixelRatio.getFontScale(), MODEST_GROWTH);
  return (
    <View aria-hidden>
      <Glyph size={size * growth} color={colors[color]} />
    </View>
  );
}
