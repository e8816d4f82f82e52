import { uploadsPlaylistId, type Channel } from '../catalogue';
import { onePage } from './paging';
import { ANY_TEXT, readIds, UP_TO_50 } from './params';
import { CREATED_AT } from './playlists';
import type { Item, Resource } from './resource';

function toItem({ id, title }: Channel): Item {
  return {
    kind: 'youtube#channel',
    id,
    snippet: { title, description: '', publishedAt: CREATED_AT },
    contentDetails: { relatedPlaylists: { likes: '', uploads: uploadsPlaylistId(id) } },
  };
}

export const channels: Resource = {
  kind: 'youtube#channelListResponse',
  params: { id: ANY_TEXT, hl: ANY_TEXT, maxResults: UP_TO_50 },
  parts: {
    id: '*',
    snippet: 'title,description,publishedAt',
    contentDetails: 'relatedPlaylists(likes,uploads)',
  },
  list(params, { catalogue }) {
    const found = readIds(params).flatMap((id) => catalogue.channel(id) ?? []);
    const page = onePage(found.map(toItem));
    // With no such channel the real answer has no `items` at all.
    return found.length > 0 ? page : { pageInfo: page.pageInfo };
  },
};
