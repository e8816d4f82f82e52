// What the app's two kinds of file share. docs/files.md describes both.

export const OWN_FORMAT = 'map-video-discovery';
export const OWN_VERSION = 1;

/** The format's name comes first, so that a large file can be told from its opening bytes. */
export function ownText(kind: 'trail' | 'backup', content: object): string {
  return JSON.stringify({ format: OWN_FORMAT, kind, version: OWN_VERSION, ...content });
}
