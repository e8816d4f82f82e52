const SITE = 'https://www.youtube.com';

export const youtubeUrls = {
  home: SITE,
  terms: `${SITE}/t/terms`,
  googlePrivacy: 'https://policies.google.com/privacy',
  channel: (channelId: string): string => `${SITE}/channel/${channelId}`,
  playlist: (playlistId: string): string => `${SITE}/playlist?list=${playlistId}`,
  video: (videoId: string, startSec?: number): string =>
    `${SITE}/watch?v=${videoId}${startSec ? `&t=${startSec}s` : ''}`,
} as const;
