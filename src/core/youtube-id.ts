import * as v from 'valibot';

/** The id of a video, playlist or channel. Once checked, it is safe in any path or page. */
export const YouTubeIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9_-]{1,64}$/));

export function isYouTubeId(value: unknown): value is string {
  return v.is(YouTubeIdSchema, value);
}
