import ListVideo from 'lucide-react-native/icons/list-video';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { formatCoordinates } from '@/core/format';
import type { ItemDraft } from '@/core/trail-draft';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

const ICONS = { place: MapPin, video: Play, playlist: ListVideo };

/** A row shows the opening of a note, which can run to pages. */
const LONG_NOTE = /^([^]{160})[^]+/u;

function describe(item: ItemDraft): [title: string, detail: string] {
  if (item.kind === 'place') return [item.place.name, formatCoordinates(item.place)];
  return [item.kind === 'video' ? 'Video' : 'Playlist', 'Its title loads once it is saved'];
}

/** An item that is not saved yet, with its number on the map. */
export function DraftRow({ item, number }: { item: ItemDraft; number: number }): ReactNode {
  const [title, detail] = describe(item);
  return (
    <Row
      icon={ICONS[item.kind]}
      title={title}
      detail={item.note?.replace(LONG_NOTE, '$1…') ?? (detail === title ? null : detail)}
      trailing={
        <Text variant="badge" color="quiet">
          {number}
        </Text>
      }
    />
  );
}
