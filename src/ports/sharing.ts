import type { UnreadFile } from '@/core/files/read-file';
import type { TextFile } from '@/core/files/text-file';

export interface Sharing {
  /** Opens the system share sheet, or copies where there is none. Closing the sheet is no error. */
  shareText: (text: string) => Promise<'shared' | 'copied'>;
  /** Hands a file to the share sheet on a phone, and downloads it in a browser. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Null when the user picks nothing. */
  pickFile: () => Promise<UnreadFile | null>;
}
