interface ErrorShape {
  code: number;
  reason: string;
  message: string;
  domain?: string;
  status?: string;
  details?: unknown[];
}

const HELP = { '@type': 'type.googleapis.com/google.rpc.Help', links: [] };

const errorInfo = (reason: string, metadata?: object): object => ({
  '@type': 'type.googleapis.com/google.rpc.ErrorInfo',
  reason,
  domain: 'googleapis.com',
  metadata: { service: 'youtube.googleapis.com', ...metadata },
});

/** The refusals that Google documents, or that other developers have reported. */
export const ERRORS = {
  searchesSpent: {
    code: 429,
    reason: 'rateLimitExceeded',
    message: "Quota exceeded for quota metric 'Search Queries' and limit 'Search Queries per day'.",
    status: 'RESOURCE_EXHAUSTED',
    details: [
      HELP,
      errorInfo('RATE_LIMIT_EXCEEDED', { quota_limit: 'defaultSearchListPerDayPerProject' }),
    ],
  },
  burst: { code: 429, reason: 'rateLimitExceeded', message: 'Too many requests.' },
  burst403: { code: 403, reason: 'rateLimitExceeded', message: 'Rate Limit Exceeded' },
  unitsSpent: {
    code: 403,
    reason: 'quotaExceeded',
    domain: 'youtube.quota',
    message: 'You have exceeded your <a href="/youtube/v3/getting-started#quota">quota</a>.',
  },
  noKey: {
    code: 403,
    reason: 'forbidden',
    message: "Method doesn't allow unregistered callers.",
    status: 'PERMISSION_DENIED',
  },
  badKey: {
    code: 400,
    reason: 'badRequest',
    message: 'API key not valid. Please pass a valid API key.',
    status: 'INVALID_ARGUMENT',
    details: [errorInfo('API_KEY_INVALID')],
  },
  badKeyLegacy: { code: 400, reason: 'keyInvalid', domain: 'usageLimits', message: 'Bad Request' },
  restrictedKey: {
    code: 403,
    reason: 'forbidden',
    message: 'Requests from this client application <empty> are blocked.',
    status: 'PERMISSION_DENIED',
  },
  apiDisabled: {
    code: 403,
    reason: 'accessNotConfigured',
    domain: 'usageLimits',
    message: 'YouTube Data API v3 has not been used in this project before or it is disabled.',
    status: 'PERMISSION_DENIED',
    details: [HELP, errorInfo('SERVICE_DISABLED')],
  },
  notFound: {
    code: 404,
    reason: 'videoNotFound',
    domain: 'youtube.video',
    message: 'The video that you are trying to retrieve cannot be found.',
  },
  playlistNotFound: {
    code: 404,
    reason: 'playlistNotFound',
    domain: 'youtube.playlistItem',
    message: 'The playlist identified with the <code>playlistId</code> parameter cannot be found.',
  },
  playlistPrivate: {
    code: 403,
    reason: 'playlistItemsNotAccessible',
    domain: 'youtube.playlistItem',
    message: 'The request is not properly authorized to retrieve the specified playlist.',
  },
  invalidRequest: { code: 400, reason: 'invalid', message: 'Invalid Value' },
  serverError: {
    code: 503,
    reason: 'backendError',
    message: 'The service is currently unavailable.',
    status: 'UNAVAILABLE',
  },
} satisfies Record<string, ErrorShape>;

export type ErrorName = keyof typeof ERRORS;

export class ApiError extends Error {
  readonly status: number;
  readonly body: object;

  constructor({ code, reason, message, domain = 'global', ...rest }: ErrorShape) {
    super(message);
    this.status = code;
    this.body = { error: { code, message, errors: [{ message, domain, reason }], ...rest } };
  }
}

export function badRequest(reason: string, message: string): ApiError {
  return new ApiError({ code: 400, reason, message, domain: 'youtube.parameter' });
}
