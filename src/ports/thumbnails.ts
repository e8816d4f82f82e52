/** Where the platform keeps downloaded thumbnails, when the app has a say in it. */
export interface ThumbnailCache {
  sizeInBytes: () => Promise<number>;
  clear: () => Promise<void>;
}
