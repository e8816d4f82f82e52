import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Earth from 'lucide-react-native/icons/earth';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';

import { joinDetails } from '@/core/format';
import type { PlaceKind } from '@/core/places/kinds';
import type { PlaceSuggestion } from '@/ports/place-search';

import type { Choice } from './choice-row';

const KINDS: Record<PlaceKind, { label: string; icon: LucideIcon }> = {
  town: { label: 'Town', icon: House },
  city: { label: 'City', icon: Building },
  neighbourhood: { label: 'Neighbourhood', icon: Store },
  landmark: { label: 'Landmark', icon: Landmark },
  country: { label: 'Country', icon: Flag },
  region: { label: 'Region', icon: MapIcon },
  continent: { label: 'Continent', icon: Earth },
  island: { label: 'Island', icon: TreePalm },
  islands: { label: 'Islands', icon: TreePalm },
  mountains: { label: 'Mountains', icon: Mountain },
  desert: { label: 'Desert', icon: Sun },
  lake: { label: 'Lake', icon: Sailboat },
  sea: { label: 'Sea', icon: Sailboat },
  park: { label: 'Park', icon: Trees },
  area: { label: 'Area', icon: Signpost },
};

export function describeSuggestion({ name, kind, city, region, country }: PlaceSuggestion): Choice {
  const { label, icon } = KINDS[kind];
  // A region is often named after its city, and "Lisbon, Lisbon" says nothing more.
  const whereabouts = new Set([city, region, country].filter((part) => part && part !== name));
  return { icon, title: name, detail: joinDetails(label, [...whereabouts].join(', ')) };
}
