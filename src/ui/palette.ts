// Plain data, since the scripts that draw pins and icons read it too.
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
  land: '#F3F4EC',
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
  land: '#222F29',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTE = { light, dark };

/** Each carries white at a contrast of 4.5 or more, and always appears with its icon. */
export const CATEGORY_COLORS = {
  travel: '#1F66C1',
  food: '#A85A00',
  events: '#7B3FC4',
  sports: '#0B7580',
  music: '#B52A7A',
  nature: '#2C7A34',
  live: '#C8202F',
  video: '#3F5249',
} as const;
