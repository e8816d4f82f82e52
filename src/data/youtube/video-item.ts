import { parse as parseDuration } from 'iso8601-duration';
import * as v from 'valibot';

import { LatitudeSchema, LongitudeSchema } from '@/core/geo';
import type { VideoDetails, VideoSummary } from '@/core/video';
import { YouTubeIdSchema } from '@/core/youtube-id';

import { orNull, ThumbnailSchema } from './page';

const PARTS = 'snippet,statistics,contentDetails,recordingDetails,status,topicDetails';
const SNIPPET =
  'title,channelId,channelTitle,publishedAt,categoryId,liveBroadcastContent,thumbnails/medium/url';
const OTHER_FIELDS = [
  'statistics/viewCount',
  'contentDetails/duration',
  'recordingDetails(location(latitude,longitude),locationDescription)',
  'status(embeddable,madeForKids)',
  'topicDetails/topicCategories',
].join(',');

/** Descriptions are most of a whole response's bytes, so lists leave them out. */
export const SUMMARY_REQUEST = {
  part: PARTS,
  fields: `kind,items(id,snippet(${SNIPPET}),${OTHER_FIELDS})`,
};

export const DETAILS_REQUEST = {
  part: `${PARTS},liveStreamingDetails`,
  fields: `kind,items(id,snippet(${SNIPPET},description),${OTHER_FIELDS},liveStreamingDetails/actualEndTime)`,
};

/** Null for `P0D`, which a live stream has. */
function toSeconds(iso: string): number | null {
  // The library's own sum goes through the local calendar, and is an hour out across a clock change.
  const { weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0 } = parseDuration(iso);
  return (((weeks * 7 + days) * 24 + hours) * 60 + minutes) * 60 + seconds || null;
}

const DurationSchema = v.pipe(
  v.string(),
  v.regex(/^P(?=T?\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/),
  v.transform(toSeconds),
);

export const VideoItemSchema = v.object({
  id: YouTubeIdSchema,
  snippet: v.object({
    title: v.string(),
    description: v.fallback(v.string(), ''),
    channelId: YouTubeIdSchema,
    channelTitle: v.fallback(v.string(), ''),
    publishedAt: v.pipe(v.string(), v.isoTimestamp()),
    categoryId: v.fallback(v.string(), ''),
    liveBroadcastContent: orNull(v.string()),
    thumbnails: ThumbnailSchema,
  }),
  statistics: orNull(v.object({ viewCount: v.pipe(v.string(), v.digits(), v.transform(Number)) })),
  contentDetails: orNull(v.object({ duration: DurationSchema })),
  recordingDetails: orNull(
    v.object({
      location: orNull(v.object({ latitude: LatitudeSchema, longitude: LongitudeSchema })),
      locationDescription: orNull(v.string()),
    }),
  ),
  status: orNull(v.object({ embeddable: orNull(v.boolean()), madeForKids: orNull(v.boolean()) })),
  topicDetails: orNull(v.object({ topicCategories: v.array(v.string()) })),
  liveStreamingDetails: orNull(v.object({ actualEndTime: v.string() })),
});

type VideoItem = v.InferOutput<typeof VideoItemSchema>;

export function toSummary(item: VideoItem, fetchedAt: string): VideoSummary {
  const { snippet, recordingDetails, status } = item;
  const topicUrls = item.topicDetails?.topicCategories ?? [];
  return {
    videoId: item.id,
    title: snippet.title,
    channelId: snippet.channelId,
    channelTitle: snippet.channelTitle,
    thumbnailUrl: snippet.thumbnails,
    viewCount: item.statistics?.viewCount ?? null,
    durationSec: item.contentDetails?.duration ?? null,
    publishedAt: snippet.publishedAt,
    categoryId: snippet.categoryId,
    topics: topicUrls.map((url) => url.slice(url.lastIndexOf('/') + 1)),
    lat: recordingDetails?.location?.latitude ?? null,
    lng: recordingDetails?.location?.longitude ?? null,
    placeLabel: recordingDetails?.locationDescription || null,
    isLive: snippet.liveBroadcastContent === 'live',
    embeddable: status?.embeddable ?? true,
    // Where YouTube doesn't say, tracking stays off.
    madeForKids: status?.madeForKids ?? true,
    fetchedAt,
  };
}

export function toDetails(item: VideoItem, fetchedAt: string): VideoDetails {
  return {
    ...toSummary(item, fetchedAt),
    description: item.snippet.description,
    streamEnded: item.liveStreamingDetails !== null,
  };
}
