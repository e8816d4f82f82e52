import type { Destination } from '@/core/destination';
import { Refusal } from '@/core/refusal';
import { youtubeUrls } from '@/core/youtube-urls';

import { readCoordinates } from './coordinates';
import { findLinks } from './find-links';
import { LINK_TOO_LONG, MAX_LINK_LENGTH } from './limits';
import { readMapLink } from './map-link';
import { LINK_NOT_RECOGNISED, notRecognised } from './not-recognised';
import { readOwnLink } from './read-link';
import { readYouTubeLink, type YouTubeDestination } from './youtube-link';

interface Found<T> {
  kind: 'destination';
  destination: T;
}

interface Refused {
  kind: 'refusal';
  /** For the user: names the cause. */
  message: string;
}

/** `text` is what to search for: the words as typed, or the name in a link that has no position. */
export type ParsedInput = Found<Destination> | Refused | { kind: 'text'; text: string };

/** Our own shared text holds its link twice, under a title. */
const MAX_TEXT_LENGTH = 3 * MAX_LINK_LENGTH;
const MAX_LINKS_TRIED = 20;
/** Zero-width spaces and direction marks, which come along unseen with copied text. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/**
 * Reads whatever was typed, pasted or shared, and never throws. `webUrl` is where the web
 * build lives, without which its `/video/…` can't be told from another site's.
 */
export function parseInput(input: string, webUrl: string | null): ParsedInput {
  return orRefusal((): ParsedInput => {
    const text = cleaned(input);
    const position = readCoordinates(text);
    if (position) return found({ kind: 'place', place: position });

    const results = linksToTry(text).map((link) => orRefusal(() => readLink(link, webUrl)));
    const best = results.find((result) => result?.kind === 'destination') ?? results.find(Boolean);
    if (best) return best;
    if (text.includes('://')) throw notRecognised();
    return { kind: 'text', text };
  });
}

/** For an address that was opened, not pasted: every character is its own, a last full stop too. */
export function parseAddress(address: string, webUrl: string | null): ParsedInput {
  const parsed = orRefusal(() => readLink(address, webUrl));
  return parsed ?? { kind: 'refusal', message: LINK_NOT_RECOGNISED };
}

/**
 * Reads a playlist's address, a link to a video inside one, or a bare id. A link into a list that
 * can't be opened, such as a Mix, gives its video.
 */
export function parsePlaylistInput(
  input: string,
  webUrl: string | null,
): Found<YouTubeDestination> | Refused {
  return orRefusal(() => {
    const text = cleaned(input);
    const id = /^(?:list=)?((?:PL|UU|OL|FL|RD)[\w-]+|WL|LL|LM)(?:&\S*)?$/.exec(text)?.[1];
    const link = id ? youtubeUrls.playlist(id) : findLinks(text).find((it) => /\blist=/.test(it));
    const listed = link && readYouTubeLink(addressOf(link), 'playlist');
    if (listed) return found(listed);

    const parsed = parseInput(text, webUrl);
    const destination = parsed.kind === 'destination' ? parsed.destination : null;
    if (destination?.kind === 'playlist') return found(destination);
    throw new Refusal(
      destination?.kind === 'video'
        ? 'This link is to one video. Open the playlist in YouTube and copy its link.'
        : 'Paste a link to a YouTube playlist, or its id.',
    );
  });
}

function cleaned(input: string): string {
  if (input.length > MAX_TEXT_LENGTH) throw new Refusal(LINK_TOO_LONG);
  return input.replace(INVISIBLE, '').trim();
}

/** Our shared text ends with its `app://` link, which says more than the addresses above it. */
function linksToTry(text: string): string[] {
  const links = findLinks(text);
  const last = links.at(-1);
  const ordered = last && /^app:/i.test(last) ? [last, ...links.slice(0, -1)] : links;
  return ordered.slice(0, MAX_LINKS_TRIED);
}

function readLink(link: string, webUrl: string | null): ParsedInput | null {
  const url = addressOf(link);
  const destination = readOwnLink(url, webUrl) ?? readYouTubeLink(url, 'video');
  if (destination) return found(destination);
  const place = readMapLink(url);
  if (typeof place === 'string') return { kind: 'text', text: place };
  return place && found({ kind: 'place', place });
}

function addressOf(link: string): URL {
  if (link.length > MAX_LINK_LENGTH) throw new Refusal(LINK_TOO_LONG);
  try {
    return new URL(link);
  } catch {
    throw notRecognised();
  }
}

function found<T extends Destination>(destination: T): Found<T> {
  return { kind: 'destination', destination };
}

function orRefusal<T>(read: () => T): T | Refused {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return { kind: 'refusal', message: error.message };
    throw error;
  }
}
