import type { Video } from '../catalogue';
import { onePage } from './paging';
import { ANY_TEXT, readIds, UP_TO_50 } from './params';
import type { Item, Resource, World } from './resource';
import { THUMBNAIL_FIELDS, thumbnailsOf } from './thumbnails';

export function liveBroadcastContent({ broadcast }: Video): string {
  return broadcast === 'completed' ? 'none' : broadcast;
}

function reportedDuration({ broadcast, duration }: Video): string | undefined {
  if (broadcast === 'upcoming') return undefined;
  return broadcast === 'live' ? 'P0D' : duration;
}

function statistics({ viewCount }: Video): object {
  if (viewCount === null) return { favoriteCount: '0' };
  return {
    viewCount: String(viewCount),
    likeCount: String(Math.floor(viewCount / 60)),
    favoriteCount: '0',
    commentCount: String(Math.floor(viewCount / 900)),
  };
}

function liveStreamingDetails({ broadcast, publishedAt }: Video, now: number): object | undefined {
  switch (broadcast) {
    case 'live':
      return { actualStartTime: publishedAt, concurrentViewers: '42' };
    case 'completed':
      return { actualStartTime: publishedAt, actualEndTime: new Date(now).toISOString() };
    case 'upcoming':
      return { scheduledStartTime: new Date(now + 3_600_000).toISOString() };
    case 'none':
      return undefined;
  }
}

function toItem(video: Video, world: World): Item {
  const { title, description, geotag, topics } = video;
  const topicCategories = topics.map((topic) => `https://en.wikipedia.org/wiki/${topic}`);
  return {
    kind: 'youtube#video',
    id: video.id,
    snippet: {
      publishedAt: video.publishedAt,
      channelId: video.channelId,
      title,
      description,
      thumbnails: thumbnailsOf(video, world),
      channelTitle: video.channelTitle,
      tags: video.tags,
      categoryId: video.categoryId,
      liveBroadcastContent: liveBroadcastContent(video),
      defaultLanguage: video.language,
      localized: { title, description },
      defaultAudioLanguage: video.language,
    },
    contentDetails: {
      duration: reportedDuration(video),
      dimension: '2d',
      definition: 'hd',
      caption: 'false',
      licensedContent: true,
      contentRating: {},
      projection: 'rectangular',
    },
    status: {
      uploadStatus: 'processed',
      privacyStatus: 'public',
      license: 'youtube',
      embeddable: video.embeddable,
      publicStatsViewable: video.viewCount !== null,
      madeForKids: video.madeForKids,
    },
    statistics: statistics(video),
    topicDetails: topics.length > 0 ? { topicCategories } : undefined,
    recordingDetails: {
      locationDescription: video.placeLabel ?? undefined,
      location: geotag ? { latitude: geotag.lat, longitude: geotag.lng, altitude: 0 } : undefined,
    },
    liveStreamingDetails: liveStreamingDetails(video, world.now),
  };
}

export const videos: Resource = {
  kind: 'youtube#videoListResponse',
  params: { id: ANY_TEXT, hl: ANY_TEXT, maxResults: UP_TO_50 },
  parts: {
    id: '*',
    snippet: `publishedAt,channelId,title,description,${THUMBNAIL_FIELDS},channelTitle,tags,
      categoryId,liveBroadcastContent,defaultLanguage,localized(title,description),
      defaultAudioLanguage`,
    contentDetails:
      'duration,dimension,definition,caption,licensedContent,contentRating,projection',
    status: 'uploadStatus,privacyStatus,license,embeddable,publicStatsViewable,madeForKids',
    statistics: 'viewCount,likeCount,favoriteCount,commentCount',
    topicDetails: 'topicCategories',
    recordingDetails: 'locationDescription,location(latitude,longitude,altitude),recordingDate',
    liveStreamingDetails: 'actualStartTime,actualEndTime,scheduledStartTime,concurrentViewers',
  },
  list: (params, world) =>
    onePage(
      readIds(params)
        .flatMap((id) => world.catalogue.video(id) ?? [])
        .filter((video) => !video.isPrivate)
        .map((video) => toItem(video, world)),
    ),
};
