import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { routes } from '@/core/routes';
import type { TrailOverview } from '@/core/trail';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/theme';
import { Thumbnail } from '@/ui/thumbnail';
import { Touchable } from '@/ui/touchable';

interface TrailTileProps {
  trail: TrailOverview;
  columns: number;
  onMenu: (trail: TrailOverview) => void;
}

export function TrailTile({ trail, columns, onMenu }: TrailTileProps): ReactNode {
  return (
    <View style={[styles.tile, { width: `${100 / columns}%` }]}>
      <Touchable onPress={() => router.navigate(routes.trail(trail.id))}>
        <Thumbnail url={trail.coverUrl} icon={Route} accented width="100%" />
        <Text variant="label" style={styles.name}>{`${trail.name} (${trail.itemCount})`}</Text>
      </Touchable>
      <View style={styles.overlay}>
        <View style={styles.cover} />
        <IconButton
          label={`Options for ${trail.name}`}
          icon={Ellipsis}
          color="quiet"
          onPress={() => onMenu(trail)}
          style={styles.menu}
        />
      </View>
    </View>
  );
}

const GUTTER = space.sm - 2;

const styles = StyleSheet.create({
  tile: { padding: GUTTER },
  name: { paddingVertical: space.md, paddingRight: size.target - space.sm },
  // Sets the menu beside the name's first line, without nesting one button in another.
  overlay: { position: 'absolute', inset: GUTTER, pointerEvents: 'box-none' },
  cover: { aspectRatio: 16 / 9, pointerEvents: 'none' },
  menu: { alignSelf: 'flex-end', marginRight: -GUTTER },
});
