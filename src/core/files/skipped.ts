import { countOf } from '@/core/format';
import { MAX_NOTE_LENGTH } from '@/core/trail';

/** What each reason counts, and how it is explained. */
export const SKIP_REASONS = {
  addressOnly: {
    noun: 'row',
    problem: 'with only an address',
    why: 'A place needs coordinates, and addresses are not looked up.',
  },
  noPosition: {
    noun: 'row',
    problem: 'with no position',
    why: 'The file gives no coordinates, and no map link that holds any.',
  },
  badPosition: {
    noun: 'row',
    problem: 'with unreadable coordinates',
    why: 'A place needs a latitude from -90 to 90 and a longitude from -180 to 180, such as 38.71.',
  },
  line: { noun: 'track', problem: '', why: 'A Trail holds points, not lines or routes.' },
  area: { noun: 'area', problem: '', why: 'A Trail holds points, not outlines.' },
  overlay: { noun: 'overlay', problem: '', why: 'A Trail holds points, not pictures.' },
  networkLink: {
    noun: 'link',
    problem: 'to an online map',
    why: 'Links are not fetched. Export the map again with its places in the file, not as a network link.',
  },
  repeat: {
    noun: 'repeat',
    problem: '',
    why: 'The same name at the same spot is saved once, with the notes of each.',
  },
  longNote: {
    noun: 'note',
    problem: 'cut short',
    why: `The place is saved with the first ${countOf(MAX_NOTE_LENGTH, 'character')} of its note.`,
  },
};

export type SkipReason = keyof typeof SKIP_REASONS;

export interface Skipped {
  reason: SkipReason;
  /** One for each thing skipped. Empty where it has no name. */
  names: string[];
}

/** Such as `3 rows with only an address`. */
export function skippedTitle({ reason, names }: Skipped): string {
  const { noun, problem } = SKIP_REASONS[reason];
  return `${countOf(names.length, noun)} ${problem}`.trim();
}
