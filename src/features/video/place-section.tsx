import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { formatCoordinates } from '@/core/format';
import { isLocated } from '@/core/geo';
import type { VideoSummary } from '@/core/video';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { goToMap } from '@/ui/navigation';

import { Section, Subject } from './section';

export function PlaceSection({ video }: { video: VideoSummary }): ReactNode {
  const { videoId, placeLabel } = video;
  if (!isLocated(video)) {
    return (
      <Section>
        <Subject
          emblem={<Icon of={MapPinOff} color="accent" />}
          title={placeLabel ?? 'No map position'}
          detail={
            placeLabel ? "The uploader's tag, with no map position" : 'The uploader tagged no place'
          }
        />
      </Section>
    );
  }
  const { lat, lng } = video;
  const show = (): void => goToMap({ kind: 'video', videoId, lat, lng });
  return (
    <Section>
      <Subject
        emblem={<Icon of={MapPin} color="accent" />}
        title={placeLabel ?? formatCoordinates(video)}
        detail="Position is the uploader's tag"
        action={<Button label="Show on map" onPress={show} />}
      />
    </Section>
  );
}
