import { YouTubeError } from '@/core/youtube-failure';
import type { Connectivity } from '@/ports/device';
import type { YouTubeAccess } from '@/ports/youtube';

import { classifyError } from './classify-error';

const API = 'https://www.googleapis.com/youtube/v3';
const TIMEOUT_MS = 10_000;

export type Params = Record<string, string | undefined>;

/** Gives a response's JSON, or throws a `YouTubeError`. */
export type Transport = (resource: string, params: Params) => Promise<unknown>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function download(access: YouTubeAccess, url: string): Promise<[number, unknown]> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    // A platform's HTTP cache must not outlive our 24 hours.
    const init: RequestInit = {
      headers: access.headers,
      cache: 'no-store',
      signal: timeout.signal,
    };
    const response = await access.fetch(url, init);
    return [response.status, parseJson(await response.text())];
  } catch {
    // Hermes throws the same plain Error for both, so only our own timer can tell them apart.
    throw new YouTubeError(timeout.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}

export function createTransport(access: YouTubeAccess, connectivity: Connectivity): Transport {
  return async (resource, params) => {
    if (!access.apiKey) throw new YouTubeError('missingKey');
    if (!connectivity.isOnline()) throw new YouTubeError('offline');

    const query = new URLSearchParams();
    for (const [name, value] of Object.entries({ ...params, key: access.apiKey })) {
      if (value) query.set(name, value);
    }
    const [status, body] = await download(access, `${API}/${resource}?${query.toString()}`);
    if (status !== 200) throw new YouTubeError(classifyError(status, body));
    return body;
  };
}
