import { strToU8 } from 'fflate';

import type { Clock } from '@/core/freshness';

import { answer, type ResourceName } from './api/answer';
import { ApiError, ERRORS } from './api/errors';
import type { World } from './api/resource';
import { withCamRestarts } from './cam-restarts';
import type { Catalogue } from './catalogue';
import { withEdits, type Edits } from './edits';
import { createInterceptions, type Interceptions, type LoggedRequest } from './interceptions';
import { createListedCatalogue, type PlaylistSpec, type VideoSpec } from './listed-catalogue';
import { createSampleCatalogue } from './sample/catalogue';
import { readRequest, reply, stalledResponse, whenAborted } from './wire';

/** How the service is doing. Each lasts until it is set again. */
export interface Conditions {
  latencyMs: number;
  offline: boolean;
  /** The day's searches are spent. Other calls keep working. */
  outOfQuota: boolean;
  /** Searches have repeats, short and empty pages, stray rows and videos outside the radius. */
  untidy: boolean;
  ignoresOrder: boolean;
  ignoresDates: boolean;
}

export interface StandInOptions extends Partial<Conditions> {
  /** In rank order. These and `playlists` take the place of the worldwide sample catalogue. */
  videos?: readonly VideoSpec[];
  playlists?: readonly PlaylistSpec[];
  now?: Clock;
  /** The one key to accept. Left out, any key will do. */
  apiKey?: string;
  /** Restricts the key to callers that send these headers. */
  requiredHeaders?: Record<string, string>;
  /** In place of addresses at i.ytimg.com. */
  thumbnailUrl?: World['thumbnailUrl'];
}

export interface YouTubeStandIn extends Edits, Interceptions {
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** Every call so far, oldest first. */
  requests: LoggedRequest[];
  requestsTo: (resource: ResourceName) => LoggedRequest[];
  /** What the stand-in knows of a video, with no call logged. */
  video: Catalogue['video'];
  set: (conditions: Partial<Conditions>) => void;
  /** Ends every live stream, and starts each again under a new id. */
  restartAllStreams: () => void;
}

const USUAL: Conditions = {
  latencyMs: 0,
  offline: false,
  outOfQuota: false,
  untidy: true,
  ignoresOrder: false,
  ignoresDates: false,
};

/** Stands in for the YouTube Data API at `fetch`, in Node, a browser or Hermes. */
export function createYouTubeStandIn({
  videos,
  playlists,
  now = () => Date.now(),
  apiKey,
  requiredHeaders = {},
  thumbnailUrl,
  ...initial
}: StandInOptions = {}): YouTubeStandIn {
  const conditions = { ...USUAL, ...initial };
  const requests: LoggedRequest[] = [];
  const { takeRule, ...interceptions } = createInterceptions();
  const { catalogue: unedited, restartAllStreams } = withCamRestarts(
    videos || playlists ? createListedCatalogue(videos, playlists) : createSampleCatalogue(now()),
  );
  const { catalogue, edits } = withEdits(unedited, now);

  function serve({ resource, params, headers }: LoggedRequest): unknown {
    if (!params.key) throw new ApiError(ERRORS.noKey);
    if (apiKey && params.key !== apiKey) throw new ApiError(ERRORS.badKey);
    for (const [name, value] of Object.entries(requiredHeaders)) {
      if (headers[name.toLowerCase()] !== value) throw new ApiError(ERRORS.restrictedKey);
    }
    if (conditions.outOfQuota && resource === 'search') throw new ApiError(ERRORS.searchesSpent);
    return answer(resource, params, { ...conditions, catalogue, thumbnailUrl, now: now() });
  }

  async function fetch(url: string, init: RequestInit = {}): Promise<Response> {
    const request = readRequest(url, init);
    requests.push(request);
    const { fault, wait } = takeRule(request) ?? {};

    // With no latency there is no timer, so tests with a fake clock need not advance it.
    const { latencyMs } = conditions;
    const delay = latencyMs > 0 && new Promise((resolve) => setTimeout(resolve, latencyMs));
    await Promise.race([whenAborted(init.signal), Promise.all([delay, wait?.()])]);
    if (conditions.offline || fault === 'network') throw new TypeError('Network request failed');
    if (fault === 'hang') return whenAborted(init.signal);
    if (fault === 'hangInBody') return stalledResponse(init.signal);

    const pretty = request.params.prettyPrint !== 'false';
    const { status, contentType, text } = reply(() => serve(request), pretty, fault);
    Object.assign(request, { status, bytes: strToU8(text).length });
    return new Response(text, { status, headers: { 'content-type': contentType } });
  }

  return {
    ...edits,
    ...interceptions,
    restartAllStreams,
    video: catalogue.video,
    fetch,
    requests,
    requestsTo: (resource) => requests.filter((request) => request.resource === resource),
    set: (changes) => Object.assign(conditions, changes),
  };
}
