export interface PlaylistRef {
  playlistId: string;
  title: string;
  itemCount: number | null;
  thumbnailUrl: string | null;
  titleFetchedAt: string;
}
