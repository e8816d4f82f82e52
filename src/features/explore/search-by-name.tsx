import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactNode } from 'react';

import { MAX_SEARCH_RADIUS_KM } from '@/core/geo';
import type { Results } from '@/core/search/results';
import { searchableName } from '@/core/search/wording';
import { Button } from '@/ui/button';

import type { ListProps } from './list-props';

/** Only some videos have a position, so with fewer than this a search by name is worth offering. */
const FEW = 10;

type Slot = 'beforeCards' | 'afterCards';

/** A few cards come first, or a small phone would show only buttons. Fifty would bury the offer. */
function slotFor({ subject, videos, loading, failure }: Results): Slot | null {
  if (subject?.kind !== 'place' || subject.about) return null;
  if ((subject.place.radiusKm ?? 0) > MAX_SEARCH_RADIUS_KM) return 'beforeCards';
  return !loading && !failure && videos.length < FEW ? 'afterCards' : null;
}

/** Offers "Videos about …" for a place that has few videos, or is too large to search whole. */
export function SearchByName({ explorer, state, slot }: ListProps & { slot: Slot }): ReactNode {
  const { subject } = state.results;
  const about = searchableName(state.placeName ?? '');
  if (subject?.kind !== 'place' || !about || slotFor(state.results) !== slot) return null;
  return (
    <Button
      label={`Videos about ${about}`}
      icon={TextSearch}
      onPress={() => explorer.openPlace({ ...subject, about })}
    />
  );
}
