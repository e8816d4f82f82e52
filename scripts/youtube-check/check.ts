import type { VideoSummary } from '@/core/video';
import { YouTubeError } from '@/core/youtube-failure';
import { createYouTubeClient, type YouTubeClient } from '@/data/youtube/client';
import type { YouTubeAccess } from '@/ports/youtube';

import { askOpenQuestions, type Finding } from './questions';

const ALWAYS_ONLINE = { isOnline: () => true, subscribe: () => () => {} };

/** The searches have tried their own mask and the summaries'. A refused one throws. */
async function tryOtherMasks(client: YouTubeClient, video?: VideoSummary): Promise<string> {
  if (!video) return "Search's is. The others could not be tried, with no video to look up.";
  const unreadable = (what: string): string => `No. The answer for ${what} could not be read.`;
  if ((await client.videoDetails([video.videoId])).found.length === 0) return unreadable('a video');
  const uploads = (await client.channel(video.channelId))?.uploadsPlaylistId;
  if (!uploads) return unreadable('a channel');
  if ((await client.playlists([uploads])).found.length === 0) return unreadable('a playlist');
  if ((await client.playlistItems(uploads)).items.length === 0) return unreadable('playlist items');
  return 'Yes: those for search, videos, channels, playlists and playlist items.';
}

/** Prints the findings, through the app's own client. False when a call failed. */
export async function checkYouTube(
  access: YouTubeAccess,
  print: (text: string) => void,
): Promise<boolean> {
  const calls: string[] = [];
  const fetch: YouTubeAccess['fetch'] = (url, init) => {
    calls.push(new URL(url).pathname.replace(/.*\//, ''));
    return access.fetch(url, init);
  };
  const client = createYouTubeClient({ ...access, fetch }, ALWAYS_ONLINE, Date.now);
  const tell = ({ question, answer }: Finding): void => print(`${question}\n  ${answer}\n`);

  try {
    const video = await askOpenQuestions(client, Date.now(), tell);
    const answer = await tryOtherMasks(client, video);
    tell({ question: "Are the app's field masks accepted?", answer });
    return true;
  } catch (error) {
    if (!(error instanceof YouTubeError)) throw error;
    const where = calls.length > 0 ? ` at ${calls.at(-1)}.list` : '';
    print(`Stopped${where} (${error.failure}): ${error.message}\n`);
    return false;
  } finally {
    print(`Searches sent: ${calls.filter((call) => call === 'search').length}`);
  }
}
