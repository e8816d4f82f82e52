import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** At three bytes each, this keeps a name inside the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 70;

/** A name that every file system accepts, as close to the title as it can be. */
export function fileName(title: string, extension: string): string {
  const safe = title.replace(/[\s\p{Cc}\p{Cs}\p{Bidi_Control}/\\:*?"<>|#%]+/gu, ' ');
  let stem = '';
  for (const character of splitGraphemes(safe)) {
    if (stem.length + character.length > MAX_STEM_LENGTH) break;
    stem += character;
  }
  return `${stem.replace(/^[. ]+|[. ]+$/g, '') || 'Trail'}.${extension}`;
}
