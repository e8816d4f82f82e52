import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

import type { Unsubscribe } from '@/core/signal';

const light = {
  ground: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#EDF2EE',
  hairline: '#DAE2DC',
  outline: '#7C8D84',
  ink: '#12261E',
  quiet: '#52645B',
  accent: '#BF400B',
  accentFill: '#FFF0E8',
  onAccent: '#FFFFFF',
  danger: '#B3203A',
  scrim: 'rgba(10, 18, 15, 0.45)',
  media: '#000000',
  mediaBadge: 'rgba(10, 18, 15, 0.82)',
  onMedia: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  ...light,
  ground: '#0F1714',
  raised: '#1A2521',
  fill: '#25332D',
  hairline: '#2C3B34',
  outline: '#75887E',
  ink: '#EDF3EF',
  quiet: '#A3B4AB',
  accent: '#FF9157',
  accentFill: '#3A2518',
  onAccent: '#1F0E04',
  danger: '#FF8F9F',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { thumbnail: 6, control: 10, sheet: 18, pill: 999 } as const;
export const size = { target: 44, column: 720, dialog: 480, wide: 900 } as const;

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

function subscribeToScheme(listener: () => void): Unsubscribe {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Not `useColorScheme`: on web it subscribes afresh at each render, and so can miss a change. */
export function useScheme(): 'light' | 'dark' {
  const scheme = useSyncExternalStore(subscribeToScheme, Appearance.getColorScheme);
  return scheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return useScheme() === 'dark' ? dark : light;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

/** Makes a hook that gives a style sheet in the current colours. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (colors: Colors) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(describe(light)),
    dark: StyleSheet.create(describe(dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
