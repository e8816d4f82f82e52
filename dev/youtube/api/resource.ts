import type { Catalogue } from '../catalogue';

export type Params = Record<string, string | undefined>;

/** What a resource answers from. */
export interface World {
  catalogue: Catalogue;
  now: number;
  untidy: boolean;
  ignoresOrder: boolean;
  ignoresDates: boolean;
  thumbnailUrl?: (videoId: string) => string;
}

export type Item = { kind: string; id: unknown } & Record<string, unknown>;

export interface Listing {
  nextPageToken?: string;
  regionCode?: string;
  pageInfo: { totalResults: number; resultsPerPage: number };
  items?: Item[];
}

export interface Resource {
  kind: string;
  /** Its own parameters, each with the values that it takes. */
  params: Record<string, RegExp>;
  /** Its parts, each with its fields in mask syntax. */
  parts: Record<string, string>;
  /** Items come with every part: the caller keeps those that were asked for. */
  list: (params: Params, world: World) => Listing;
}
