import Sqlite from 'better-sqlite3';

import { cellOf } from '@/core/places/grid';
import { PLACE_KINDS } from '@/core/places/kinds';
import { bestMatches, KEY_STARTS_WITH_PREFIX, ONE_PREFIX } from '@/data/places/ranking';
import { GAZETTEER_SCHEMA, UNITS_PER_DEGREE, UNITS_PER_KM } from '@/data/places/schema';

import type { Entry } from './entry';
import { groupBy } from './group-by';
import { nameKeysOf } from './name-keys';

/** A prefix that starts more keys than this has its answer stored. */
const COMMON_PREFIX_KEYS = 300;

/** The bytes of the SQLite file that holds `entries`. */
export function serialize(entries: Entry[]): Buffer {
  const database = new Sqlite();
  database.exec(GAZETTEER_SCHEMA);
  database.transaction(() => {
    const ids = numberPlaces(database, entries);
    insertPlaces(database, ids);
    storeCommonPrefixes(database);
  })();
  return database.exec('VACUUM').serialize();
}

/** Countries and regions come first and in no square, since a point is never "near" one. */
function numberPlaces(database: Sqlite.Database, entries: Entry[]): Map<Entry, number> {
  const isOfficial = ({ kind }: Entry): boolean => kind === 'country' || kind === 'region';
  const ids = new Map(entries.filter(isOfficial).map((entry, id) => [entry, id]));
  const insertCell = database.prepare('INSERT INTO cell VALUES (?, ?, ?)');
  const others = entries.filter((entry) => !isOfficial(entry));
  for (const [cell, members] of groupBy(others, cellOf)) {
    insertCell.run(cell, ids.size, ids.size + members.length - 1);
    for (const entry of members) ids.set(entry, ids.size);
  }
  return ids;
}

function insertPlaces(database: Sqlite.Database, ids: Map<Entry, number>): void {
  const idsByCode = new Map<string | undefined, number>();
  for (const [{ kind, countryCode, regionCode }, id] of ids) {
    if (kind === 'country') idsByCode.set(countryCode, id);
    if (kind === 'region' && regionCode) idsByCode.set(regionCode, id);
  }

  const insertPlace = database.prepare('INSERT INTO place VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertName = database.prepare('INSERT INTO name VALUES (?, ?, ?, ?)');
  const insertHighlight = database.prepare('INSERT INTO highlight VALUES (?)');
  for (const [entry, id] of ids) {
    const fame = Math.round(entry.fame);
    insertPlace.run(
      id,
      entry.name,
      PLACE_KINDS.indexOf(entry.kind),
      Math.round(entry.lat * UNITS_PER_DEGREE),
      Math.round(entry.lng * UNITS_PER_DEGREE),
      Math.ceil(entry.reachKm * UNITS_PER_KM),
      fame,
      entry.city && ids.get(entry.city),
      idsByCode.get(entry.regionCode),
      entry.kind === 'country' ? null : idsByCode.get(entry.countryCode),
    );
    for (const [key, form] of nameKeysOf(entry)) insertName.run(key, id, form, fame);
    if (entry.highlight) insertHighlight.run(id);
  }
}

function storeCommonPrefixes(database: Sqlite.Database): void {
  const longerThan = database
    .prepare<string, string>(
      `SELECT substr(key, 1, length(prefix.value) + 1) AS longer
       FROM ${ONE_PREFIX} AS prefix CROSS JOIN name
       ON ${KEY_STARTS_WITH_PREFIX} AND key != prefix.value
       GROUP BY longer HAVING count(*) > ${COMMON_PREFIX_KEYS}`,
    )
    .pluck();
  const store = database.prepare(
    `INSERT INTO common_prefix SELECT ?, * FROM (${bestMatches(ONE_PREFIX)})`,
  );
  const storeBelow = (prefix: string): void => {
    for (const longer of longerThan.all(prefix)) {
      store.run(longer, longer);
      storeBelow(longer);
    }
  };
  storeBelow('');
}
