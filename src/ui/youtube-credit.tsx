import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from './text';
import { space } from './theme';

/** YouTube's policy: every screen that shows its content names it as the source. */
export function YouTubeCredit(): ReactNode {
  return (
    <View style={styles.credit}>
      <View aria-hidden>
        <Svg width={20} height={14}>
          <Rect width={20} height={14} rx={4} fill="#FF0000" />
          <Path d="M8 4l5 3-5 3z" fill="#FFFFFF" />
        </Svg>
      </View>
      <Text variant="caption" color="quiet">
        From YouTube
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
});
