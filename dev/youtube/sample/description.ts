import { formatDuration } from '@/core/format';

import type { Subject } from './stories';
import { TRAITS } from './subjects';

/** As uploaders write them: `0:00`, `12:05`, `1:02:30`. */
const timestamp = (seconds: number): string => formatDuration(seconds).replace(/^0:0?/, '');

export function describe(subject: Subject, placeName: string, durationSec: number): string {
  const { blurb, chapters, tags } = TRAITS[subject];
  const chapterSec = durationSec / (chapters.length + 0.3);
  return [
    blurb.replace('#', placeName),
    chapters.map((name, index) => `${timestamp(index * chapterSec)} ${name}`).join('\n'),
    `Our map and notes: https://example.com/notes/${encodeURIComponent(placeName.toLowerCase())}`,
    'There is something new here every week. Tell us in the comments where to go next.',
    tags.map((tag) => `#${tag.replace(/ /g, '')}`).join(' '),
  ]
    .filter(Boolean)
    .join('\n\n');
}
