import type { FilterSettings } from '@/core/filters';
import { viewCircle, type MapView } from '@/core/map/view';
import { mismatch } from '@/core/search/circles';
import { wasSearched, type Known } from '@/core/search/known';
import { targetOf } from '@/core/search/subject';

import type { SearchCache } from './cache';
import type { Display } from './display';
import { readKnown } from './read-known';

/** Keeps the pins and "Search this area" in step with a moving map, from the cache alone. */
export interface ViewFollower {
  /** The view has moved. */
  follow: () => void;
  /** The cache has changed, and this is what a request has just read from it. */
  catchUp: (known: Known) => void;
}

interface Situation {
  view: MapView | null;
  filters: FilterSettings;
  /** False while a place is open: then the pins are that place's. */
  ownsPins: boolean;
}

/** What is read for a view reaches well past its edges, so a move this small needs no more. */
const STILL_READ = 0.25;

export function createViewFollower(
  cache: SearchCache,
  display: Display,
  situation: () => Situation,
): ViewFollower {
  let read: Known | null = null;
  /** Counts changes to the cache, so that a read that one overtook is made again. */
  let changes = 0;
  let reading = false;

  async function readView(view: MapView, filters: FilterSettings): Promise<void> {
    const changesBefore = changes;
    reading = true;
    const known = await readKnown(cache, targetOf({ kind: 'area', view }, filters));
    reading = false;
    if (changes === changesBefore && filters === situation().filters) {
      read = known;
      if (situation().ownsPins) display.showPins(known);
    }
    follow();
  }

  function follow(): void {
    const { view, filters } = situation();
    if (!view) return;
    const circle = viewCircle(view);
    if (read?.target.circle && mismatch(read.target.circle, circle) < STILL_READ) {
      display.set({ offersSearch: !wasSearched(read, circle) });
    } else if (!reading) {
      void readView(view, filters);
    }
  }

  return {
    follow,
    catchUp(known) {
      changes += 1;
      read = known.target.view && known.target.view === situation().view ? known : null;
      follow();
    },
  };
}
