import * as v from 'valibot';

import type { Destination } from '@/core/destination';
import { FilterSettingsSchema } from '@/core/filters';
import { PlaceSchema } from '@/core/place';
import { unpackParam } from '@/core/route-param';
import { isYouTubeId } from '@/core/youtube-id';

import { notRecognised } from './not-recognised';
import { readStartTime } from './start-time';
import { unpackTrail } from './trail-payload';

/** Reads an `app://` link or its twin at `webUrl`. Null for any other address. */
export function readOwnLink(url: URL, webUrl: string | null): Destination | null {
  const path = ownPath(url, webUrl);
  if (path === null) return null;
  const [first, id, ...rest] = path.split('/').filter(Boolean);
  const kind = first?.toLowerCase();
  if (kind === 'place' && !id) return readPlace(url.searchParams);
  if (kind === 'trail' && !id) return { kind, trail: unpackTrail(url.hash.slice(1)) };
  if (isYouTubeId(id) && rest.length === 0) {
    if (kind === 'video') return { kind, videoId: id, ...readStartTime(url.searchParams.get('t')) };
    if (kind === 'playlist') return { kind, playlistId: id };
  }
  throw notRecognised();
}

function ownPath(url: URL, webUrl: string | null): string | null {
  if (url.protocol === 'app:') return `${url.host}/${url.pathname}`;
  return webUrl && url.host.toLowerCase() === new URL(webUrl).host ? url.pathname : null;
}

function readPlace(query: URLSearchParams): Destination {
  const name = query.get('name');
  const radius = query.get('radius');
  const place = v.safeParse(PlaceSchema, {
    lat: decimal(query.get('lat')),
    lng: decimal(query.get('lng')),
    ...(name?.trim() ? { name } : {}),
    ...(radius ? { radiusKm: decimal(radius) } : {}),
  });
  if (!place.success) throw notRecognised();
  if (!query.has('filters')) return { kind: 'place', place: place.output };
  const filters = unpackParam(FilterSettingsSchema, query.get('filters'));
  if (!filters) throw notRecognised();
  return { kind: 'place', place: place.output, filters };
}

/** `Number` alone reads an empty value as 0, and `0x10` as 16. */
function decimal(text: string | null): number {
  return /^ *[+-]?\d+(\.\d+)?(e-\d+)? *$/i.test(text ?? '') ? Number(text) : NaN;
}
