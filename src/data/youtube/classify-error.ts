import * as v from 'valibot';

import type { YouTubeFailure } from '@/core/youtube-failure';

const ErrorBodySchema = v.object({
  error: v.object({
    message: v.fallback(v.string(), ''),
    errors: v.fallback(v.array(v.object({ reason: v.string() })), []),
    details: v.fallback(v.array(v.unknown()), []),
  }),
});

const DailySearchLimitSchema = v.object({
  metadata: v.object({ quota_limit: v.literal('defaultSearchListPerDayPerProject') }),
});

const BY_REASON = new Map<string | undefined, YouTubeFailure>([
  ['rateLimitExceeded', 'burst'],
  ['userRateLimitExceeded', 'burst'],
  ['quotaExceeded', 'unitsSpent'],
  ['dailyLimitExceeded', 'unitsSpent'],
  ['keyInvalid', 'badKey'],
  ['forbidden', 'restrictedKey'],
  ['accessNotConfigured', 'apiDisabled'],
  ['playlistNotFound', 'playlistNotFound'],
  ['playlistItemsNotAccessible', 'playlistPrivate'],
  ['playlistForbidden', 'playlistPrivate'],
]);

/** Names the failure. The service's own message can hold HTML, so it goes no further than here. */
export function classifyError(status: number, body: unknown): YouTubeFailure {
  if (status >= 500) return 'serverError';
  const parsed = v.safeParse(ErrorBodySchema, body);
  // A proxy's or a portal's 404 says nothing about the video.
  if (!parsed.success) return status === 429 ? 'burst' : 'badResponse';

  const { message, errors, details } = parsed.output.error;
  if (details.some((detail) => v.is(DailySearchLimitSchema, detail))) return 'searchesSpent';
  if (/^API key (not valid|expired)/.test(message)) return 'badKey';
  const known = BY_REASON.get(errors[0]?.reason);
  if (known) return known;
  if (status === 429) return 'burst';
  return status === 404 ? 'notFound' : 'invalidRequest';
}
