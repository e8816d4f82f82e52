import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_INSETS } from '@/core/map/fit';
import type { Size } from '@/core/map/view';
import type { MapProps } from '@/ports/map';
import { PALETTE } from '@/ui/palette';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface MapFrameProps extends Pick<MapProps, 'scheme' | 'insets'> {
  /** Why there is no map, and what to do about it. */
  notice: string | null;
  onSize: (size: Size) => void;
  children: ReactNode;
}

/** The ground under a map. It has a size even with no map on it, so the lists still work. */
export function MapFrame({
  scheme,
  insets = NO_INSETS,
  notice,
  onSize,
  children,
}: MapFrameProps): ReactElement {
  return (
    <View
      style={[styles.frame, { backgroundColor: PALETTE[scheme].land }]}
      onLayout={({ nativeEvent: { layout } }) =>
        onSize({ width: layout.width, height: layout.height })
      }
    >
      {children}
      {notice !== null && (
        <View style={[styles.notice, insets]}>
          <Text role="alert" centered>
            {notice}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  notice: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
});
