import type { FilterSettings } from './filters';
import type { Place } from './place';
import type { TrailDraft } from './trail-draft';

/** What a link opens, and so what can be shared. */
export type Destination =
  | { kind: 'place'; place: Place; filters?: FilterSettings }
  | { kind: 'video'; videoId: string; startSec?: number }
  | { kind: 'playlist'; playlistId: string }
  | { kind: 'trail'; trail: TrailDraft };
