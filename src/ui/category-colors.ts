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
