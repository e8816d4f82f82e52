import { isFresh, LIFETIME_MS, type Clock } from '@/core/freshness';
import { isLocated } from '@/core/geo';
import { listingOf, type Known, type PinnedVideo } from '@/core/search/known';
import { narrow, type FoundVideo } from '@/core/search/narrow';
import { keepIfSame, NO_RESULTS, provenanceOf, type Results } from '@/core/search/results';
import { createSignal, type Signal } from '@/core/signal';

/** Each part keeps its identity until it changes, so the list isn't drawn again for the pins' sake. */
export interface ExplorerSnapshot {
  results: Results;
  pins: PinnedVideo[];
  /** The view has not itself been searched. */
  offersSearch: boolean;
  /** The app has taken the map away from the area that is listed. */
  strayed: boolean;
}

type Request = Pick<Results, 'subject' | 'allowance' | 'loading' | 'failure'>;

/** Turns what is known into what is on screen. */
export interface Display {
  subscribe: Signal['subscribe'];
  getSnapshot: () => ExplorerSnapshot;
  set: (changes: Partial<ExplorerSnapshot>) => void;
  hideChannels: (channelIds: Iterable<string>) => void;
  showPins: (known: Known) => void;
  showResults: (request: Request, known: Known, withPins: boolean) => void;
}

export function createDisplay(now: Clock): Display {
  const changed = createSignal();
  let snapshot: ExplorerSnapshot = {
    results: NO_RESULTS,
    pins: [],
    offersSearch: false,
    strayed: false,
  };
  let hidden = new Set<string>();

  function set(changes: Partial<ExplorerSnapshot>): void {
    const names = Object.keys(changes) as (keyof ExplorerSnapshot)[];
    if (names.every((name) => changes[name] === snapshot[name])) return;
    snapshot = { ...snapshot, ...changes };
    changed.emit();
  }

  function showResults(request: Request, known: Known, withPins: boolean): void {
    const { videos, pins } = listingOf(known, hidden, now());
    const stillWanted = (earlier: FoundVideo[]): FoundVideo[] =>
      narrow(earlier, known.target.filters, hidden, now()).filter(({ fetchedAt }) =>
        isFresh(fetchedAt, LIFETIME_MS.response, now()),
      );

    // Old results stay until new ones arrive. Under a place's name they would mislead.
    const unanswered = videos.length === 0 && (request.loading || request.failure !== null);
    const held = unanswered && known.target.view ? stillWanted(snapshot.results.videos) : [];
    const heldOver = held.length > 0;
    const shownPins =
      unanswered && pins.length === 0 ? stillWanted(snapshot.pins).filter(isLocated) : pins;

    set({
      results: {
        ...request,
        ...provenanceOf(known, videos),
        videos: keepIfSame(snapshot.results.videos, heldOver ? held : videos),
        heldOver,
      },
      pins: withPins ? keepIfSame(snapshot.pins, shownPins) : snapshot.pins,
    });
  }

  return {
    subscribe: changed.subscribe,
    getSnapshot: () => snapshot,
    set,
    hideChannels(channelIds) {
      hidden = new Set(channelIds);
    },
    showPins: (known) =>
      set({ pins: keepIfSame(snapshot.pins, listingOf(known, hidden, now()).pins) }),
    showResults,
  };
}
