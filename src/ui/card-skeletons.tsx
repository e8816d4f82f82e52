import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from './theme';
import { THUMBNAIL_WIDTH } from './thumbnail';

export function CardSkeletons({ count = 4 }: { count?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.card, { opacity: 1 - index / (count + 1) }]}>
          <View style={[styles.bone, styles.picture]} />
          <View style={styles.words}>
            {(['95%', '70%', '45%'] as const).map((width) => (
              <View key={width} style={[styles.bone, { width, height: space.md }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
  },
  bone: { borderRadius: radius.thumbnail, backgroundColor: colors.fill },
  picture: { width: THUMBNAIL_WIDTH, aspectRatio: 16 / 9 },
  words: { flex: 1, justifyContent: 'center', gap: space.sm },
}));
