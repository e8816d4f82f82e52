import type { ViewStyle } from 'react-native';

import type { Colors } from '@/ui/palette';
import { floating, radius } from '@/ui/theme';

/** The surface of what floats on the map. The edge is for a dark map, which shows no shadow. */
export function onMap(colors: Colors, edge = colors.hairline): ViewStyle {
  return {
    boxShadow: `0 0 0 1px ${edge}, ${floating.boxShadow}`,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
  };
}
