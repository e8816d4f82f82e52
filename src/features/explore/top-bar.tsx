import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Explorer } from '@/data/search/explorer';
import { Button } from '@/ui/button';
import { floating, radius, size, space, themedStyles } from '@/ui/theme';
import { OfflineBanner } from '@/widgets/offline-banner';

import { onMap } from './on-map';
import { SearchPill } from './search-pill';
import { useExplored } from './use-explorer';
import type { MapLayout } from './use-map-layout';

interface TopBarProps {
  explorer: Explorer;
  layout: MapLayout;
  tilesFailing: boolean;
  onSearchArea: () => void;
}

function SearchAreaChip({
  explorer,
  onSearchArea,
}: Pick<TopBarProps, 'explorer' | 'onSearchArea'>): ReactNode {
  const styles = useStyles();
  const isOffered = useExplored(explorer, ({ offersSearch }) => offersSearch);
  if (!isOffered) return null;
  return (
    <Button
      label="Search this area"
      icon={RotateCw}
      kind="plain"
      onPress={onSearchArea}
      style={styles.chip}
    />
  );
}

export function TopBar({ explorer, layout, tilesFailing, onSearchArea }: TopBarProps): ReactNode {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const mapInSight = layout.isWide || layout.stop !== 'full';
  return (
    <View style={styles.bar}>
      <View
        onLayout={layout.measureTopBar}
        style={[styles.fixed, { paddingTop: Math.max(safeArea.top + space.xs, space.md) }]}
      >
        <SearchPill explorer={explorer} />
        <OfflineBanner forced={tilesFailing} style={styles.banner} />
      </View>
      {mapInSight && <SearchAreaChip explorer={explorer} onSearchArea={onSearchArea} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fixed: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  banner: { ...floating, alignSelf: 'center', maxWidth: '100%', borderRadius: radius.pill },
  chip: onMap(colors),
}));
