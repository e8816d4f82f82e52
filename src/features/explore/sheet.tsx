import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/icon-button';
import { floating, radius, size, space, themedStyles } from '@/ui/theme';

import { DragFinisher } from './drag-finisher';
import { SHEET_STOPS, type MapLayout } from './use-map-layout';

interface SheetProps {
  layout: MapLayout;
  header: ReactNode;
  children: ReactNode;
}

const NEXT_STOP = { low: 'half', half: 'full', full: 'low' } as const;

/** Does what dragging does, going round the three stops. */
export function SheetButton({ layout }: { layout: MapLayout }): ReactNode {
  const isFull = layout.stop === 'full';
  if (layout.isWide) return null;
  return (
    <IconButton
      label={isFull ? 'Collapse the list' : 'Expand the list'}
      icon={isFull ? ChevronDown : ChevronUp}
      color="quiet"
      onPress={() => layout.setStop(NEXT_STOP[layout.stop])}
    />
  );
}

/** The library's own announces itself as a slider. */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

/** A sheet with three stops over the map, or a panel beside it in a wide window. */
export function Sheet({ layout, header, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const { setStop } = layout;

  if (layout.isWide) {
    const clear = { paddingTop: safeArea.top + space.md, paddingLeft: safeArea.left };
    return (
      <View role="region" aria-label="Results" style={[styles.panel, clear]}>
        {header}
        {children}
      </View>
    );
  }

  // The list scrolls only when fully open, and a browser's wheel and Tab key can't drag it there.
  const opensInBrowser: object = {
    onWheel: ({ deltaY }: WheelEvent) => deltaY > 0 && setStop('full'),
    onKeyUp: ({ key }: KeyboardEvent) => key === 'Tab' && setStop('full'),
  };

  return (
    layout.mapHeight > 0 && (
      <BottomSheet
        index={SHEET_STOPS.indexOf(layout.stop)}
        snapPoints={layout.snapPoints}
        onChange={(index) => setStop(SHEET_STOPS[index] ?? 'low')}
        animatedPosition={layout.sheetTop}
        animateOnMount={false}
        enableDynamicSizing={false}
        overDragResistanceFactor={0}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={Background}
      >
        <DragFinisher />
        <View
          role="region"
          aria-label="Results"
          style={[styles.fills, { paddingLeft: safeArea.left, paddingRight: safeArea.right }]}
        >
          <View onLayout={layout.measureSheetHeader}>
            <View style={styles.grip} />
            {header}
          </View>
          <View {...opensInBrowser} style={styles.fills}>
            {children}
          </View>
        </View>
      </BottomSheet>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  fills: { flex: 1 },
  background: {
    ...floating,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  grip: {
    width: 36,
    height: space.xs,
    alignSelf: 'center',
    marginTop: space.sm,
    marginBottom: -space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  panel: {
    width: size.panel,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
}));
