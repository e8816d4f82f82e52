import type { MapFocus } from '@/core/map-focus';
import type { Explorer } from '@/data/search/explorer';

import type { SheetState } from './sheet-words';

/** What each part of the sheet's list is given. */
export interface ListProps {
  explorer: Explorer;
  state: SheetState;
  onShow: (focus: MapFocus) => void;
}
