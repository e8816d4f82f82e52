import { clamp } from '@/core/map/mercator';
import type { Size } from '@/core/map/view';

/** YouTube's least width and height for its player. */
const MIN_SIDE = 200;
/** The height that a one-field dialog needs, which is also as high as a toast reaches. */
const OVERLAY_HEIGHT = 230;
/** A player that can be this tall with room under it leaves that room. */
const AMPLE_HEIGHT = 300;
const ASPECT = 16 / 9;
const PANE_WIDTH = { min: 320, max: 460, share: 0.34 };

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
  const widest = isBeside ? room.width - pane : room.width;
  const spare = room.height - OVERLAY_HEIGHT;
  const tallest = spare >= AMPLE_HEIGHT ? spare : room.height;
  const height = Math.max(Math.floor(Math.min(widest / ASPECT, tallest)), MIN_SIDE);
  const width = isBeside
    ? Math.min(widest, Math.ceil(height * ASPECT))
    : Math.max(widest, MIN_SIDE);
  return { width, height, isBeside, hasRoomBelow: room.height - height >= OVERLAY_HEIGHT };
}

/** Whether the player and a dialog both fit in the height that the keyboard leaves. */
export function fitsWithDialog({ height, isBeside }: PlayerLayout, freeHeight: number): boolean {
  return freeHeight >= height + (isBeside ? 0 : OVERLAY_HEIGHT);
}
