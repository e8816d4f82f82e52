import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Dices from 'lucide-react-native/icons/dices';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { formatCoordinates } from '@/core/format';
import { useServices } from '@/hooks/services';
import { useRecent } from '@/hooks/use-recent';
import { EmptyState } from '@/ui/empty-state';
import { SectionHeading } from '@/ui/section-heading';
import { showToast } from '@/ui/toast';

import { ChoiceRow } from './choice-row';
import { leaveFor, leaveForSuggestion } from './leave-for';

const MAX_RECENT_PLACES = 8;

function SurpriseRow(): ReactNode {
  const surprise = useMutation({ mutationFn: useServices().placeSearch.surprise });
  return (
    <ChoiceRow
      icon={Dices}
      title="Surprise me"
      detail={surprise.isPending ? 'Choosing…' : 'Go somewhere worth seeing'}
      accented
      onPress={() =>
        // Given to the call, these don't run once the user has left the screen.
        surprise.mutate(undefined, {
          onSuccess: leaveForSuggestion,
          onError: () => showToast('Place search unavailable'),
        })
      }
    />
  );
}

function RecentPlaces(): ReactNode {
  const { data = [], isPending } = useRecent();
  const entries = data.filter((entry) => entry.kind === 'place').slice(0, MAX_RECENT_PLACES);
  if (isPending) return null;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={Signpost}
        title="Anywhere in the world"
        message="Type a town, a region or a landmark. Or paste coordinates, a map link or a YouTube link."
      />
    );
  }
  return (
    <>
      <SectionHeading>Recent places</SectionHeading>
      {entries.map(({ id, place }) => (
        <ChoiceRow
          key={id}
          icon={Clock}
          title={place.name}
          detail={formatCoordinates(place)}
          onPress={() => leaveFor({ kind: 'place', place })}
        />
      ))}
    </>
  );
}

/** What the screen offers until there is enough to search for. */
export function StartingPoints(): ReactNode {
  return (
    <>
      <SurpriseRow />
      <RecentPlaces />
    </>
  );
}
