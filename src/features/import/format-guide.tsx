import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FOREIGN_LIMITS } from '@/core/files/limits';
import { MAX_TRAIL_ITEMS } from '@/core/trail';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { WithButtons } from '@/ui/with-buttons';

import { Headline } from './headline';

const FORMATS = [
  {
    icon: ArchiveRestore,
    title: 'A backup or Trail file',
    detail: 'From this app, on any device',
  },
  { icon: MapIcon, title: 'KML or KMZ', detail: 'From Google My Maps or Organic Maps' },
  { icon: Footprints, title: 'GPX', detail: 'The waypoints from a hiking app or a GPS unit' },
  { icon: Star, title: 'GeoJSON', detail: "From Mapstr, or Google Takeout's Saved Places.json" },
];

export function FormatGuide({ onChoose }: { onChoose: () => void }): ReactNode {
  return (
    <WithButtons
      buttons={<Button label="Choose a file" icon={FolderOpen} kind="primary" onPress={onChoose} />}
    >
      <ScrollView tabIndex={0}>
        <Headline
          title="Bring your places"
          detail="You'll see what a file holds before anything is saved. It never leaves this device."
        />
        {FORMATS.map((format) => (
          <Row key={format.title} {...format} />
        ))}
        <Text variant="caption" color="quiet" style={styles.limits}>
          {`Another app's file can have up to ${FOREIGN_LIMITS}. Over ${MAX_TRAIL_ITEMS} places become numbered Trails.`}
        </Text>
      </ScrollView>
    </WithButtons>
  );
}

const styles = StyleSheet.create({ limits: { padding: space.lg } });
