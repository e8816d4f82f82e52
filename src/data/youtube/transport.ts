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

async function download(
  { fetch, headers }: YouTubeAccess,
  url: string,
  signal: AbortSignal,
): Promise<[number, unknown]> {
  try {
    // A platform's HTTP cache must not outlive our 24 hours.
    const response = await fetch(url, { headers, cache: 'no-store', signal });
    return [response.status, parseJson(await response.text())];
  } catch {
    throw new YouTubeError('network');
  }
}

/** Rejects by itself: in Hermes an abort looks just like a network failure. */
function withTimeout<T>(work: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new YouTubeError('timeout'));
      controller.abort();
    }, TIMEOUT_MS);
    work(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export function createTransport(access: YouTubeAccess, connectivity: Connectivity): Transport {
  return async (resource, params) => {
    if (!access.apiKey) throw new YouTubeError('missingKey');
    if (!connectivity.isOnline()) throw new YouTubeError('offline');

    // Google indents its JSON unless it is told not to.
    const query = new URLSearchParams({ prettyPrint: 'false' });
    for (const [name, value] of Object.entries({ ...params, key: access.apiKey })) {
      if (value) query.set(name, value);
    }
    const url = `${API}/${resource}?${query.toString()}`;
    const [status, body] = await withTimeout((signal) => download(access, url, signal));
    if (status !== 200) throw new YouTubeError(classifyError(status, body));
    return body;
  };
}
