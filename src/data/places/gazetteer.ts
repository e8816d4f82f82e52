import { wrapLongitude } from '@/core/geo';
import { isArea } from '@/core/places/kinds';
import { namesakeOf } from '@/core/places/namesake';
import { wordsOf } from '@/core/places/words';
import type { PlaceSearch, PlaceSuggestion } from '@/ports/place-search';
import type { Query, SqlFile } from '@/ports/sql';

import { findPlaces } from './find-places';
import { type PlaceRow, placesAround, placesById, randomHighlight } from './lookups';

const DEFAULT_LIMIT = 8;

/** More than this is a pasted paragraph, not a place. */
const MAX_WORDS = 16;

/** A sight is shown with the streets around it, and a village with its countryside. */
const MIN_VIEW_KM = { inTown: 2, elsewhere: 5 };

/** Place search over the bundled file, which is opened at first use, and again if that failed. */
export function createGazetteer(open: () => Promise<SqlFile>): PlaceSearch {
  let opening: Promise<SqlFile> | undefined;

  async function read<T>(work: (query: Query) => Promise<T>): Promise<T> {
    opening ??= open().catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    return (await opening).withConnection(work);
  }

  return {
    async search(text, limit = DEFAULT_LIMIT) {
      const words = wordsOf(text);
      if (words.length === 0 || words.length > MAX_WORDS) return [];
      return read(async (query) => {
        const ids = (await findPlaces(query, words)).slice(0, limit).map(({ id }) => id);
        return (await placesById(query, ids)).map(toSuggestion);
      });
    },

    async nearest({ lat, lng }) {
      const point = { lat, lng: wrapLongitude(lng) };
      const namesake = namesakeOf(point, await read((query) => placesAround(query, point)));
      return namesake ? toSuggestion(namesake) : null;
    },

    surprise: async () => toSuggestion(await read(randomHighlight)),
  };
}

function toSuggestion(row: PlaceRow): PlaceSuggestion {
  const { name, kind, lat, lng, city, region, country, reachKm } = row;
  const radiusKm = isArea(kind) ? reachKm : null;
  const viewKm = Math.max(city ? MIN_VIEW_KM.inTown : MIN_VIEW_KM.elsewhere, reachKm);
  return { name, kind, lat, lng, city, region, country, radiusKm, viewKm };
}
