import type { VideoSpec } from '../listed-catalogue';
import { idShowing, type Light, type Scene } from '../pictures/picture';
import { createRandom, opaqueText } from '../random';
import { describe } from './description';
import { daysBefore } from './video';

/** Thirty videos share this point, as they do when uploaders tag just "Porto". */
export const CROWDED_POINT = { lat: 41.1496, lng: -8.6109 };

const PORTO_SIGHTS: [string, Scene][] = [
  ['The Ribeira', 'harbour'],
  ['Across the Douro', 'bridge'],
  ['Tram 1 to Foz', 'tram'],
  ['Bolhão Market', 'market'],
  ['The Cathedral Steps', 'palace'],
  ['Miragaia Rooftops', 'oldTown'],
  ['Felgueiras Lighthouse', 'lighthouse'],
  ['Matosinhos Beach', 'beach'],
  ['The Old City Walls', 'castle'],
  ['Sails on the River', 'regatta'],
];
const PORTO_TIMES: [string, Light][] = [
  ['at Sunset', 'dusk'],
  ['at Midday', 'day'],
  ['at First Light', 'dawn'],
];

type Row = [title: string, scene: Scene, light: Light, rest: Omit<VideoSpec, 'id'>];

const PORTO_ROWS = PORTO_TIMES.flatMap(([time, light]) =>
  PORTO_SIGHTS.map(([sight, scene]): Row => [
    `${sight} ${time} | Porto in 30 Days`,
    scene,
    light,
    { ...CROWDED_POINT, placeLabel: 'Porto', channelTitle: 'Porto Every Day' },
  ]),
);

const LISBON_ROWS: Row[] = [
  [
    `Lisbon's "Best" Fish & Rice for < €10`,
    'grill',
    'day',
    { lat: 38.7139, lng: -9.1585, categoryId: '26', topics: ['Food'] },
  ],
  [
    'We Walked All Seven Hills of Lisbon in One Very Long Day So That You Never Have To (Full Uncut Film)',
    'castle',
    'dusk',
    { lat: 38.7305, lng: -9.1295, duration: 'PT11H2M9S' },
  ],
  [
    'جولة في لشبونة: أجمل الأحياء القديمة والإطلالات على النهر',
    'oldTown',
    'dawn',
    { lat: 38.7372, lng: -9.1541, language: 'ar', channelTitle: 'رحلات حول العالم' },
  ],
  [
    '【ポルトガル旅行】リスボンの坂道を黄色い路面電車でめぐる、はじめての三日間',
    'tram',
    'day',
    { lat: 38.7181, lng: -9.1692, language: 'ja', channelTitle: '世界の街歩きチャンネル' },
  ],
  [
    'Fado Night in Lisbon | Official Concert Film',
    'guitar',
    'night',
    { lat: 38.7249, lng: -9.1192, categoryId: '10', topics: ['Music'], embeddable: false },
  ],
];

const PRIVATE_ROWS: Row[] = [
  ['Rough cut', 'beach', 'day', { isPrivate: true }],
  ['Second rough cut', 'beach', 'dusk', { isPrivate: true }],
];

const idOf = ([title, scene, light]: Row): string =>
  idShowing({ scene, light }, opaqueText(title, 8));

/** Three that play, and between them two that are private. */
export function partlyPrivateIds(): string[] {
  const rows = [LISBON_ROWS[0], PRIVATE_ROWS[0], LISBON_ROWS[1], PRIVATE_ROWS[1], PORTO_ROWS[0]];
  return rows.flatMap((row) => (row ? idOf(row) : []));
}

/** Videos that have broken similar apps, put where they are easy to find. */
export function awkwardVideos(now: number): VideoSpec[] {
  const videos = [...PORTO_ROWS, ...LISBON_ROWS, ...PRIVATE_ROWS].map((row) => {
    const [title, , , rest] = row;
    const { channelTitle = 'Seven Hills Films', placeLabel = 'Lisbon' } = rest;
    const random = createRandom(title);
    const minutes = random.integer(3, 24);
    return {
      id: idOf(row),
      title,
      placeLabel,
      channelTitle,
      channelId: `UC${opaqueText(channelTitle, 22)}`,
      description: describe('travel', placeLabel ?? '', minutes * 60),
      publishedAt: daysBefore(now, random.between(1, 90)),
      viewCount: Math.round(10 ** random.between(3, 5.5)),
      duration: `PT${minutes}M${random.integer(1, 59)}S`,
      ...rest,
    };
  });
  // The id in the specification's example link.
  return [...videos, { id: 'abc123', title: 'A Walk Through Sintra', lat: 38.7976, lng: -9.3904 }];
}
