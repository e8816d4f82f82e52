import { Directory, Paths } from 'expo-file-system';

/** Where the last file that was shared lies, and the last that was picked. */
const TRAYS = ['outbox', 'inbox'] as const;
type Tray = (typeof TRAYS)[number];

function deleteTray(name: Tray): void {
  const tray = new Directory(Paths.cache, name);
  if (tray.exists) tray.delete();
}

export function emptyTray(name: Tray): Directory {
  deleteTray(name);
  const tray = new Directory(Paths.cache, name);
  tray.create();
  return tray;
}

/** Either can be a whole backup, which must not outlast "Delete all my data". */
export function deletePassingFiles(): void {
  TRAYS.forEach(deleteTray);
}
