import { clamp } from '@/core/map/mercator';
import type { Size } from '@/core/map/view';

/** YouTube's least width and height for its player. */
const MIN_SIDE = 200;
/** The height that a one-field dialog needs, which is also as high as a toast reaches. */
const OVERLAY_HEIGHT = 230;
const PANE_WIDTH = { min: 280, max: 460, share: 0.34 };

/** The player's size, and where the rest of its screen goes. */
export interface PlayerLayout extends Size {
  /** The rest is to its right, not under it. */
  isBeside: boolean;
  /** A dialog or a toast fits under it. */
  hasRoomBelow: boolean;
}

/** `room` is the screen under its header. */
export function playerLayout(room: Size): PlayerLayout {
  const pane = clamp(Math.round(room.width * PANE_WIDTH.share), PANE_WIDTH.min, PANE_WIDTH.max);
  const isBeside = room.width > room.height && room.width - pane >= MIN_SIDE;
  const width = Math.max(isBeside ? room.width - pane : room.width, MIN_SIDE);
  const height = Math.max(Math.min(Math.round((width * 9) / 16), room.height), MIN_SIDE);
  return { width, height, isBeside, hasRoomBelow: room.height - height >= OVERLAY_HEIGHT };
}

/** Whether the player and a dialog both fit in the height that the keyboard leaves. */
export function fitsWithDialog({ height, isBeside }: PlayerLayout, freeHeight: number): boolean {
  return freeHeight >= height + (isBeside ? 0 : OVERLAY_HEIGHT);
}
