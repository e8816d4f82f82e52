import { useMutation } from '@tanstack/react-query';

import type { MapFocus } from '@/core/map-focus';
import { focusOn } from '@/data/places/focus-on';
import { useServices } from '@/hooks/services';
import { showToast } from '@/ui/toast';

interface Surprise {
  choose: () => void;
  isChoosing: boolean;
}

/** What "Surprise me" does: it chooses somewhere worth seeing. */
export function useSurprise(onChosen: (focus: MapFocus) => void): Surprise {
  const { mutate, isPending } = useMutation({ mutationFn: useServices().placeSearch.surprise });
  return {
    isChoosing: isPending,
    choose: () =>
      // Given to the call, these don't run once the user has moved on.
      mutate(undefined, {
        onSuccess: (suggestion) => onChosen(focusOn(suggestion)),
        onError: () => showToast('Place search unavailable'),
      }),
  };
}
