export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  size: number;
  read: () => Promise<Uint8Array>;
}

export interface Sharing {
  /** Opens the system share sheet, or copies where there is none. Closing the sheet is no error. */
  shareText: (text: string) => Promise<'shared' | 'copied'>;
  /** Hands a file to the share sheet on a phone, and downloads it in a browser. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Null when the user picks nothing. */
  pickFile: () => Promise<PickedFile | null>;
}
