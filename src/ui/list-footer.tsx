import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme';
import { YouTubeCredit } from './youtube-credit';

/** Ends a list that holds YouTube's content. */
export function ListFooter({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.footer}>
      {children}
      <View style={styles.credit}>
        <YouTubeCredit />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.md, padding: space.lg },
  credit: { alignSelf: 'center' },
});
