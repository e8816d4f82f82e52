import { isFresh, LIFETIME_MS, type Clock } from '@/core/freshness';
import { distanceKm, KM_PER_DEGREE, MAX_SEARCH_RADIUS_KM, type Circle } from '@/core/geo';
import { mismatch } from '@/core/search/circles';
import type { Answer } from '@/core/search/request';
import type { SqlValue } from '@/ports/sql';

import { keepNewest, type CacheFile } from './cache-file';

const MAX_ANSWERS = 2000;
/** Bounds the work of a pan, however much has been searched under it. */
const MAX_ANSWERS_IN_VIEW = 24;
const MAX_LOOKUPS = 32;
/** Circles are indexed by size, so that a lookup reads only the latitudes each size reaches from. */
const SIZES_KM = [4, 16, 64, 256, MAX_SEARCH_RADIUS_KM];

const NEAR = `
  SELECT entry.* FROM json_each('[${SIZES_KM.join()}]') size CROSS JOIN ApiCacheEntry entry
  WHERE scope = ? AND sizeKm = size.value
    AND lat BETWEEN ? - size.value / ${KM_PER_DEGREE} AND ? + size.value / ${KM_PER_DEGREE}`;

/** Rounded outwards to a grid of the circle's own scale, so that a pan repeats its last lookup. */
function latitudesAround({ lat, radiusKm }: Circle): [south: number, north: number] {
  const reach = radiusKm / KM_PER_DEGREE;
  const step = 2 ** Math.ceil(Math.log2(reach));
  const row = Math.floor(lat / step);
  return [(row - 1) * step, (row + 2) * step];
}

interface Row extends Pick<Answer, 'key' | 'scope' | 'createdAt'>, Circle {
  sizeKm: number | null;
  body: string;
}

export interface CachedAnswers {
  get: (key: string) => Promise<Answer | null>;
  /** Answers whose circles touch this one, the best fitting first. */
  near: (scope: string, circle: Circle) => Promise<Answer[]>;
  put: (answer: Answer) => void;
  forget: () => void;
}

function toRow({ key, scope, circle, createdAt, videoIds, nextPageToken }: Answer): Row {
  const { lat, lng, radiusKm } = circle ?? { lat: 0, lng: 0, radiusKm: 0 };
  const sizeKm = SIZES_KM.find((size) => circle && radiusKm <= size) ?? null;
  const body = JSON.stringify({ videoIds, nextPageToken });
  return { key, scope, lat, lng, radiusKm, sizeKm, createdAt, body };
}

function toAnswer({ key, scope, lat, lng, radiusKm, sizeKm, createdAt, body }: Row): Answer {
  const circle = sizeKm === null ? null : { lat, lng, radiusKm };
  return { key, scope, circle, createdAt, ...JSON.parse(body) };
}

export function createCachedAnswers(file: CacheFile, now: Clock): CachedAnswers {
  /** The latest answers. They show without waiting for the disk, and even if it is full. */
  let latest: Row[] = [];
  /** What the file gave to the last few lookups, since a pan and a search make each again. */
  const looked = new Map<string, Row[]>();

  const fresh = (row: Row): boolean => isFresh(row.createdAt, LIFETIME_MS.response, now());

  async function read(
    sql: string,
    params: SqlValue[],
    choose: (rows: Row[]) => Row[],
  ): Promise<Answer[]> {
    const answersAmong = (stored: Row[]): Answer[] => {
      const rows = new Map([...stored, ...latest].map((row) => [row.key, row])).values();
      return choose([...rows]).map(toAnswer);
    };
    const lookup = JSON.stringify(params);
    const seen = looked.get(lookup);
    if (seen) return answersAmong(seen);

    const answers = await file.attempt(async (db) => {
      const stored = await db.query<Row>(sql, params);
      const found = answersAmong(stored);
      if (looked.size >= MAX_LOOKUPS) looked.clear();
      looked.set(lookup, stored);
      return found;
    });
    return answers ?? answersAmong([]);
  }

  return {
    async get(key) {
      const sql = 'SELECT * FROM ApiCacheEntry WHERE key = ?';
      const [answer] = await read(sql, [key], (rows) =>
        rows.filter((row) => row.key === key && fresh(row)),
      );
      return answer ?? null;
    },

    near(scope, circle) {
      const { radiusKm } = circle;
      return read(NEAR, [scope, ...latitudesAround(circle)], (rows) =>
        rows
          .filter((row) => row.scope === scope && row.sizeKm !== null)
          .filter((row) => distanceKm(row, circle) < row.radiusKm + radiusKm && fresh(row))
          .map((row) => ({ row, misfit: mismatch(row, circle) }))
          .sort((a, b) => a.misfit - b.misfit)
          .slice(0, MAX_ANSWERS_IN_VIEW)
          .map(({ row }) => row),
      );
    },

    put(answer) {
      const row = toRow(answer);
      // An answer that leaves memory is missing from lookups made before it was stored.
      if (latest.length === 2 * MAX_ANSWERS_IN_VIEW) {
        latest = latest.slice(MAX_ANSWERS_IN_VIEW);
        looked.clear();
      }
      latest.push(row);
      void file.attempt((db) =>
        db.write(async (query) => {
          const columns = Object.keys(row);
          await query(
            `REPLACE INTO ApiCacheEntry (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
            Object.values(row),
          );
          await keepNewest(query, 'ApiCacheEntry', MAX_ANSWERS);
        }),
      );
    },

    forget() {
      latest = [];
      looked.clear();
    },
  };
}
