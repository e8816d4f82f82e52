import ListVideo from 'lucide-react-native/icons/list-video';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import type { Destination } from '@/core/destination';
import { countOf, formatCoordinates, formatDuration, joinDetails } from '@/core/format';

import { type Choice, ChoiceRow } from './choice-row';
import { leaveFor } from './leave-for';

function describe(destination: Destination): Choice {
  switch (destination.kind) {
    case 'place': {
      const { place } = destination;
      return place.name
        ? { icon: MapPin, title: place.name, detail: formatCoordinates(place) }
        : { icon: MapPin, title: formatCoordinates(place), detail: 'Show videos at this point' };
    }
    case 'video': {
      const { startSec } = destination;
      const detail = startSec ? `Play from ${formatDuration(startSec)}` : 'Play this video';
      return { icon: Play, title: 'YouTube video', detail };
    }
    case 'playlist':
      return { icon: ListVideo, title: 'YouTube playlist', detail: 'Open this playlist' };
    case 'trail': {
      const { name, items } = destination.trail;
      return {
        icon: Route,
        title: name,
        detail: joinDetails('Shared Trail', countOf(items.length, 'item')),
      };
    }
  }
}

/** What pasted coordinates or a pasted link were taken to mean. */
export function DestinationRow({ destination }: { destination: Destination }): ReactNode {
  return <ChoiceRow {...describe(destination)} accented onPress={() => leaveFor(destination)} />;
}
