import { opaqueText } from '../random';
import { channels } from './channels';
import { applyMask, checkMask, parseMask, type Mask } from './field-mask';
import { checkParams, readParts } from './params';
import { playlistItems } from './playlist-items';
import { playlists } from './playlists';
import type { Item, Params, Resource, World } from './resource';
import { search } from './search';
import { videos } from './videos';

const RESOURCES = { search, videos, playlists, playlistItems, channels };

export type ResourceName = keyof typeof RESOURCES;

export function isResourceName(name: string): name is ResourceName {
  return Object.keys(RESOURCES).includes(name);
}

const etag = (of: unknown): string => opaqueText(JSON.stringify(of), 27);

function knownFields({ parts }: Resource): Mask {
  const item = Object.entries(parts).map(([name, fields]) => `${name}(${fields})`);
  return parseMask(`kind,etag,nextPageToken,prevPageToken,regionCode,
    pageInfo(totalResults,resultsPerPage),items(kind,etag,${item.join()})`);
}

function withParts({ kind, id, ...all }: Item, parts: string[]): object {
  const asked = Object.entries(all).filter(([name]) => parts.includes(name));
  return { kind, etag: etag(id), id, ...Object.fromEntries(asked) };
}

/** The body of a successful call. Throws an `ApiError` for a request that Google would refuse. */
export function answer(name: ResourceName, params: Params, world: World): unknown {
  const resource = RESOURCES[name];
  checkParams(params, resource);
  const parts = readParts(params, resource);
  const mask = parseMask(params.fields ?? '*');
  checkMask(mask, knownFields(resource));

  const listing = resource.list(params, world);
  const items = listing.items?.map((item) => withParts(item, parts));
  return applyMask({ kind: resource.kind, etag: etag(params), ...listing, items }, mask);
}
