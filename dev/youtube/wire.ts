import { isResourceName } from './api/answer';
import { ApiError, ERRORS } from './api/errors';
import type { Fault, LoggedRequest } from './interceptions';

const ENDPOINT = /^https:\/\/(?:www|youtube)\.googleapis\.com\/youtube\/v3\/(\w+)(?:\?(.*))?$/;
const JSON_TYPE = 'application/json; charset=UTF-8';
const PORTAL_PAGE = '<!doctype html><title>Sign in</title><h1>Sign in to use this Wi-Fi</h1>';

type Signal = RequestInit['signal'];

export interface Reply {
  status: number;
  contentType: string;
  text: string;
}

export function readRequest(url: string, init: RequestInit): LoggedRequest {
  const [, resource = '', query] = ENDPOINT.exec(url) ?? [];
  if (!isResourceName(resource)) throw new Error(`The stand-in doesn't answer ${url}`);
  const request: LoggedRequest = { resource, url, params: {}, headers: {}, status: null, bytes: 0 };
  new URLSearchParams(query).forEach((value, name) => (request.params[name] = value));
  new Headers(init.headers).forEach((value, name) => (request.headers[name] = value));
  return request;
}

/** Writes out `getBody`'s result or its `ApiError`, as the fault would leave it. */
export function reply(getBody: () => unknown, pretty: boolean, fault: Fault | undefined): Reply {
  const json = (status: number, body: unknown): Reply => ({
    status,
    contentType: JSON_TYPE,
    text: JSON.stringify(body, null, pretty ? 2 : 0),
  });
  if (fault === 'html') return { status: 200, contentType: 'text/html', text: PORTAL_PAGE };
  try {
    const refusal = Object.entries(ERRORS).find(([name]) => name === fault);
    if (refusal) throw new ApiError(refusal[1]);
    const whole = json(200, getBody());
    if (fault !== 'cutOff') return whole;
    return { ...whole, text: whole.text.slice(0, whole.text.length / 2) };
  } catch (error) {
    if (error instanceof ApiError) return json(error.status, error.body);
    throw error;
  }
}

/** Rejects as `fetch` does once the signal aborts, and never settles otherwise. */
export function whenAborted(signal: Signal): Promise<never> {
  return new Promise((_, reject) => {
    const abort = (): void => reject(Object.assign(new Error('Aborted'), { name: 'AbortError' }));
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
  });
}

export function stalledResponse(signal: Signal): Response {
  return new Response(new ReadableStream({ pull: () => whenAborted(signal) }));
}
