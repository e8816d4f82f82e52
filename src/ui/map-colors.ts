/** The map's own colours. Plain data, since the scripts that draw pins and icons read them too. */
export const MAP_COLORS = {
  light: { land: '#F3F4EC', ink: '#12261E', accent: '#BF400B', casing: '#FFFFFF' },
  dark: { land: '#222F29', ink: '#EDF3EF', accent: '#FF9157', casing: '#0F1714' },
};
