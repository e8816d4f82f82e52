import type { TrailDraft } from '@/core/trail-draft';

import { ownText } from './own-format';
import { fileName, type TextFile } from './text-file';

/** One whole Trail, for when its link would be too long. */
export function trailFile({ name, items }: TrailDraft): TextFile {
  return {
    name: fileName(name, 'trail.json'),
    mimeType: 'application/json',
    text: ownText('trail', { name, items }),
  };
}
