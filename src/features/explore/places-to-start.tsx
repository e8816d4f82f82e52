import Building from 'lucide-react-native/icons/building';
import Dices from 'lucide-react-native/icons/dices';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Soup from 'lucide-react-native/icons/soup';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapFocus } from '@/core/map-focus';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useSurprise } from '@/widgets/use-surprise';

const PLACES = [
  { icon: TramFront, place: { name: 'Lisbon', lat: 38.7251, lng: -9.1498 } },
  { icon: Soup, place: { name: 'Tokyo', lat: 35.6895, lng: 139.6917 } },
  { icon: Building, place: { name: 'New York', lat: 40.7143, lng: -74.006 } },
  { icon: Mountain, place: { name: 'Cape Town', lat: -33.9258, lng: 18.4232 } },
  { icon: Landmark, place: { name: 'Rome', lat: 41.8919, lng: 12.5113 } },
  { icon: Sailboat, place: { name: 'Sydney', lat: -33.8679, lng: 151.2073 } },
];

interface Props {
  onShow: (focus: MapFocus) => void;
}

export function SurpriseButton({ onShow }: Props): ReactNode {
  const { choose, isChoosing } = useSurprise(onShow);
  return (
    <Button label="Surprise me" icon={Dices} kind="primary" busy={isChoosing} onPress={choose} />
  );
}

export function PlacesToStart({ onShow }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.places}>
        {PLACES.map(({ icon, place }) => (
          <Touchable
            key={place.name}
            onPress={() => onShow({ kind: 'place', place })}
            style={styles.place}
          >
            <Icon of={icon} size={24} color="accent" />
            <Text variant="label" centered>
              {place.name}
            </Text>
          </Touchable>
        ))}
      </View>
      <SurpriseButton onShow={onShow} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  places: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  place: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}));
