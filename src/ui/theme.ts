import { PixelRatio, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

import { PALETTE, type Colors } from './palette';
import { useScheme } from './scheme';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { thumbnail: 6, control: 10, sheet: 18, pill: 999 } as const;
export const size = { target: 44, panel: 400, column: 720, dialog: 480, wide: 900 } as const;

/** For what floats on the map, and nothing else. */
export const floating = { boxShadow: '0 2px 10px rgba(10, 18, 15, 0.22)' } as const;

export const HEADING_FONT = 'Bitter_700Bold';

export const typography = {
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: HEADING_FONT, fontSize: 19, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

/** How far large text enlarges what is large already, or has a fixed space. */
export const MODEST_GROWTH = 1.4;
export const modestScale = (): number => Math.min(PixelRatio.getFontScale(), MODEST_GROWTH);

export function useColors(): Colors {
  return PALETTE[useScheme()];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

/** Words that would get less width than this take a line of their own. */
export function useReadableWidth(): number {
  return 116 * useWindowDimensions().fontScale;
}

/** Makes a hook that gives a style sheet in the current colours. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (colors: Colors) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(describe(PALETTE.light)),
    dark: StyleSheet.create(describe(PALETTE.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
