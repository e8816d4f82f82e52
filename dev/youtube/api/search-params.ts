import type { Circle } from '@/core/geo';

import { badRequest } from './errors';
import { ANY_TEXT, UP_TO_50 } from './params';
import type { Params } from './resource';

const RFC_3339 = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

export const SEARCH_PARAMS = {
  q: ANY_TEXT,
  type: /^(video|channel|playlist)(,(video|channel|playlist))*$/,
  location: /^-?\d+(\.\d+)?, ?-?\d+(\.\d+)?$/,
  locationRadius: /^\d+(\.\d+)?(m|km|ft|mi)$/,
  channelId: /^[\w-]+$/,
  eventType: /^(none|upcoming|live|completed)$/,
  order: /^(date|rating|viewCount|relevance|title|videoCount)$/,
  publishedAfter: RFC_3339,
  publishedBefore: RFC_3339,
  regionCode: /^[A-Za-z]{2}$/,
  relevanceLanguage: /^[a-z]{2}(-Han[st])?$/,
  safeSearch: /^(none|moderate|strict)$/,
  topicId: /^\/m\/\w+$/,
  videoCategoryId: /^\d+$/,
  videoDuration: /^(any|short|medium|long)$/,
  videoEmbeddable: /^(any|true)$/,
  maxResults: UP_TO_50,
  pageToken: ANY_TEXT,
};

const KM_PER_UNIT: Record<string, number> = { m: 0.001, km: 1, ft: 0.0003048, mi: 1.609344 };

export function checkVideoFilters(params: Params): void {
  const filter = Object.keys(params).find((name) => /^(video|location|eventType)/.test(name));
  if (filter && params.type !== 'video') {
    throw badRequest('invalidSearchFilter', `<code>${filter}</code> needs type=video.`);
  }
}

export function readCircle({ location, locationRadius }: Params): Circle | null {
  if (!location && !locationRadius) return null;
  const [lat = NaN, lng = NaN] = location?.split(',').map(Number) ?? [];
  const unit = KM_PER_UNIT[locationRadius?.replace(/[\d.]/g, '') ?? ''] ?? NaN;
  const radiusKm = parseFloat(locationRadius ?? '') * unit;
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && radiusKm > 0 && radiusKm <= 1000) {
    return { lat, lng, radiusKm };
  }
  throw badRequest('invalidLocation', 'The location or its radius is missing or out of range.');
}
