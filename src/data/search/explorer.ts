import type { FilterSettings } from '@/core/filters';
import { viewContains, type MapView } from '@/core/map/view';
import type { MoveCause } from '@/core/map/view-tracker';
import { fullQuestions, scopeOf } from '@/core/search/question';
import { type Allowance, type Results } from '@/core/search/results';
import { targetOf, type PlaceSubject, type Subject } from '@/core/search/subject';

import { createDisplay, type Display } from './display';
import { createInquirer } from './inquiry';
import type { Sources } from './summaries';
import { createViewFollower } from './view-follower';

export const SETTLE_MS = 600;
/** Zooming this far from a place, like panning it out of sight, asks about somewhere else. */
const PLACE_ZOOM_RANGE = 1.5;

/** Who moved the map. `locator` is the app centring on the user's position. */
export type Pilot = MoveCause | 'locator';

/** The Map's whole search path. A screen only tells it what the user did, and renders its snapshot. */
export interface Explorer extends Pick<Display, 'subscribe' | 'getSnapshot'> {
  viewChanged: (change: { view: MapView; cause: Pilot }) => void;
  /** Apply. It searches if what is asked has changed. */
  setFilters: (filters: FilterSettings) => void;
  setHiddenChannels: (channelIds: Iterable<string>) => void;
  searchThisArea: () => void;
  openPlace: (place: Omit<PlaceSubject, 'kind'>) => void;
  closePlace: () => void;
  /** As last asked for, which the snapshot shows a moment later. */
  openedPlace: () => PlaceSubject | null;
  loadMore: () => void;
  /** Makes the latest request again, if it failed. */
  retry: () => void;
  /** Retries a request that failed for want of a connection. */
  reconnected: () => void;
  /** Drops what has expired and rechecks live streams. It never searches. */
  refresh: () => void;
  /** Abandons the settle and the latest request. */
  stop: () => void;
}

export function createExplorer(sources: Sources, initialFilters: FilterSettings): Explorer {
  const { cache, now } = sources;
  const inquire = createInquirer(sources);
  const display = createDisplay(now);
  const results = (): Results => display.getSnapshot().results;

  let filters = initialFilters;
  let view: MapView | null = null;
  let latest: { subject: Subject; done: boolean } | null = null;
  let settle: ReturnType<typeof setTimeout> | undefined;
  let zoomAtPlace = 0;
  let hasAsked = false;
  /** False at launch, and where the app has centred on the user's own position. */
  let viewIsChosen = false;

  const openedPlace = (): PlaceSubject | null =>
    latest?.subject.kind === 'place' ? latest.subject : null;
  const follower = createViewFollower(cache, display, () => ({
    view,
    filters,
    ownsPins: !openedPlace(),
  }));

  function ask(subject: Subject, allowance: Allowance, standing?: Results): void {
    const request = { subject, done: false };
    latest = request;
    hasAsked ||= allowance !== 'nothing';
    if (!standing) display.set({ strayed: false });
    void inquire({
      target: targetOf(subject, filters),
      allowance,
      isLatest: () => latest === request,
      report({ known, loading, failure }) {
        request.done = !loading;
        const outcome = standing?.failure ? standing : { allowance, failure };
        display.showResults(
          { subject, loading, allowance: outcome.allowance, failure: outcome.failure },
          known,
          subject.kind === 'place' || subject.view === view,
        );
        if (!loading) follower.catchUp(known);
      },
    });
  }

  function askOfView(allowance: Allowance): void {
    clearTimeout(settle);
    if (view) ask({ kind: 'area', view }, allowance);
  }

  function afterSettle(allowance: Allowance): void {
    clearTimeout(settle);
    settle = setTimeout(() => askOfView(allowance), SETTLE_MS);
  }

  function userMoved(to: MapView): void {
    viewIsChosen = true;
    const place = openedPlace()?.place;
    if (place) {
      if (viewContains(to, place) && Math.abs(to.zoom - zoomAtPlace) < PLACE_ZOOM_RANGE) return;
      askOfView('nothing');
    }
    afterSettle('ifUncovered');
  }

  function appMoved(to: MapView, by: Pilot): void {
    const subject = latest?.subject;
    viewIsChosen = by !== 'locator';
    zoomAtPlace = to.zoom;
    clearTimeout(settle);
    if (!hasAsked) afterSettle('nothing');
    else display.set({ strayed: subject?.kind === 'area' && !viewContains(to, subject.view) });
  }

  function retry(): void {
    if (latest && results().failure) ask(latest.subject, results().allowance);
  }

  function refresh(): void {
    if (latest?.done) ask(latest.subject, 'nothing', results());
  }

  return {
    subscribe: display.subscribe,
    getSnapshot: display.getSnapshot,

    viewChanged(change) {
      if (!view) zoomAtPlace = change.view.zoom;
      view = change.view;
      if (!latest) askOfView('nothing');
      if (change.cause === 'user') userMoved(view);
      else if (change.cause !== 'resize') appMoved(view, change.cause);
      follower.follow();
    },

    setFilters(next) {
      const asked = (of: FilterSettings): string =>
        [...fullQuestions(of).map(scopeOf), openedPlace() && of.radiusKm].join();
      const changed = asked(next) !== asked(filters);
      filters = next;
      if (!changed) return;
      const place = openedPlace();
      if (place) ask({ ...place, sharedFilters: undefined }, 'everyTopic');
      else askOfView(viewIsChosen ? 'everyTopic' : 'nothing');
    },

    setHiddenChannels(channelIds) {
      display.hideChannels(channelIds);
      refresh();
    },

    searchThisArea() {
      viewIsChosen = true;
      askOfView('everyTopic');
    },

    openPlace(place) {
      clearTimeout(settle);
      zoomAtPlace = view?.zoom ?? 0;
      ask({ ...place, kind: 'place' }, 'everyTopic');
    },

    closePlace() {
      if (openedPlace()) askOfView('nothing');
    },

    loadMore() {
      if (latest && !results().loading) ask(latest.subject, 'nextPage');
    },

    openedPlace,
    retry,
    refresh,

    reconnected() {
      const { failure } = results();
      if (failure === 'offline' || failure === 'network') retry();
    },

    stop() {
      clearTimeout(settle);
      latest = null;
    },
  };
}
