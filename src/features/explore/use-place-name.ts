import { useEffect, useState } from 'react';

import type { Place } from '@/core/place';
import { nameForPoint } from '@/core/search/wording';
import { useServices } from '@/hooks/services';
import type { PlaceSearch } from '@/ports/place-search';

async function nameOf(place: Place, placeSearch: PlaceSearch): Promise<string> {
  if (place.name) return place.name;
  const nearest = await placeSearch.nearest(place).catch(() => null);
  return nameForPoint(place, nearest?.name);
}

/** Names the open place, and enters it in Recent. Null while the gazetteer is being asked. */
export function usePlaceName(place: Place | null): string | null {
  const { placeSearch, recent } = useServices();
  const [named, setNamed] = useState<{ place: Place; name: string }>();

  useEffect(() => {
    if (!place) return;
    nameOf(place, placeSearch)
      .then((name) => {
        setNamed({ place, name });
        return recent.add({ kind: 'place', place: { ...place, name } });
      })
      // Nobody asked for the entry, so a full disk isn't worth interrupting them for.
      .catch(() => undefined);
  }, [place, placeSearch, recent]);

  return place?.name || (named?.place === place ? named.name : null);
}
