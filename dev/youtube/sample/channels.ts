import { fromDigits, toDigits } from '../digits';
import { opaqueText } from '../random';
import type { Atlas } from './atlas';
import { SUBJECTS, type Subject } from './stories';
import { TRAITS } from './subjects';

/** In place of a cell, for a channel that films all over the world. */
export const ROAMING = 'www';

export interface ChannelKey {
  cell: string;
  subject: Subject;
  /** Which of the subject's channel names it has. */
  variant: number;
}

/** The id spells out the key, so that a channel opens with no earlier search. */
export function channelIdOf({ cell, subject, variant }: ChannelKey): string {
  const packed = cell + toDigits(SUBJECTS.indexOf(subject), 1) + toDigits(variant, 1);
  return `UC${opaqueText(packed, 17)}${packed}`;
}

export function readChannelId(id: string): ChannelKey | undefined {
  const subject = SUBJECTS[fromDigits(id.slice(-2, -1))];
  const key = subject && { cell: id.slice(-5, -2), subject, variant: fromDigits(id.slice(-1)) };
  return key && channelIdOf(key) === id ? key : undefined;
}

export function channelTitleOf({ cell, subject, variant }: ChannelKey, atlas: Atlas): string {
  const { localChannels, roamingChannels } = TRAITS[subject];
  const places = atlas.inCell(cell);
  const home = places.find(({ kind }) => kind !== 'sight') ?? places[0];
  const name = (cell === ROAMING ? roamingChannels : localChannels)[variant] ?? '#';
  return name.replace('#', home?.name ?? '');
}
