/** Where the tiles are, under `dev/public` and so under the dev server's address. */
export const TILE_FOLDER = 'basemap';

/** The coasts hold no detail that deeper tiles could show, so maps magnify these. */
export const DEEPEST_ZOOM = 5;

/** One tile of squares, repeated everywhere, so that a pan shows even with no streets to go by. */
export const GRID = { file: 'grid.pbf', zoom: 11 };
