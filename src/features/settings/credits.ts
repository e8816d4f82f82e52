import { youtubeUrls } from '@/core/youtube-urls';

export interface Credit {
  title: string;
  detail?: string;
  url?: string;
}

export const CREDITS: Credit[] = [
  {
    title: 'YouTube',
    detail:
      'Videos and their details, through YouTube API Services. Trails, notes, category icons and the saved and watched marks are this app’s own.',
    url: youtubeUrls.home,
  },
  { title: 'Mapbox', detail: 'The map on phones', url: 'https://www.mapbox.com/about/maps' },
  {
    title: 'OpenFreeMap and OpenMapTiles',
    detail: 'The map in browsers, drawn by MapLibre',
    url: 'https://openfreemap.org',
  },
  {
    title: '© OpenStreetMap contributors',
    detail: 'Map data, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'GeoNames',
    detail: 'Towns and their names, trimmed for this app, under CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    title: 'Natural Earth',
    detail: 'Countries, regions, islands, ranges and lakes, in the public domain',
    url: 'https://www.naturalearthdata.com',
  },
  { title: 'i18n-iso-countries', detail: 'Countries’ names, under the MIT licence' },
  { title: 'iso3166-2-db', detail: 'Regions’ codes and names, under the MIT licence' },
  { title: 'Landmarks', detail: 'A model-written list, partly checked against Wikidata' },
  { title: 'Lucide', detail: 'Icons, under the ISC licence', url: 'https://lucide.dev' },
  { title: 'Bitter', detail: 'The heading typeface, under the SIL Open Font License' },
];
