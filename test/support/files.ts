import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readFile } from '@/core/files/read-file';

export const fixture = (path: string) => readFileSync(join(__dirname, '../fixtures', path), 'utf8');

/** Reads content as the Import screen would, had it been picked under that name. */
export function readContent(content: string | Uint8Array, name = 'Picked') {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return readFile({ name, size: bytes.length, read: async () => bytes });
}
