import Clock from 'lucide-react-native/icons/clock';
import Dices from 'lucide-react-native/icons/dices';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { formatCoordinates } from '@/core/format';
import { useRecent } from '@/hooks/use-recent';
import { EmptyState } from '@/ui/empty-state';
import { goToMap } from '@/ui/navigation';
import { SectionHeading } from '@/ui/section-heading';
import { useSurprise } from '@/widgets/use-surprise';

import { ChoiceRow } from './choice-row';
import { leaveFor } from './leave-for';

const MAX_RECENT_PLACES = 8;

function SurpriseRow(): ReactNode {
  const { choose, isChoosing } = useSurprise(goToMap);
  return (
    <ChoiceRow
      icon={Dices}
      title="Surprise me"
      detail={isChoosing ? 'Choosing…' : 'Go somewhere worth seeing'}
      accented
      onPress={choose}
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
