import type { Destination } from '@/core/destination';
import { formatCoordinates } from '@/core/format';
import type { TrailDraft } from '@/core/trail-draft';

import { parseInput } from './parse-input';
import { appLink, webLink } from './write-link';

/** The message for the share sheet. Null when a link could not be read back, as past the limit. */
export function sharedText(destination: Destination, webUrl: string | null): string | null {
  const app = appLink(destination);
  const web = webLink(destination, webUrl);
  if ([app, web].some((link) => link && parseInput(link, webUrl).kind !== 'destination'))
    return null;
  return [ownTitle(destination), web, `In the app: ${app}`].filter(Boolean).join('\n');
}

export function withoutNotes(trail: TrailDraft): TrailDraft {
  return { ...trail, items: trail.items.map(({ note: _note, ...item }) => item) };
}

/** Only the user's own words: YouTube's titles may not be exported. */
function ownTitle(destination: Destination): string | undefined {
  if (destination.kind === 'trail') return destination.trail.name;
  if (destination.kind !== 'place') return undefined;
  return destination.place.name ?? formatCoordinates(destination.place);
}
