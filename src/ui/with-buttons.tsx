import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space, themedStyles, useIsWide } from './theme';

interface WithButtonsProps {
  buttons: ReactNode;
  /** One view that scrolls. */
  children: ReactNode;
}

/** Keeps buttons in reach under what scrolls: by the thumb on a phone, by the words in a wide window. */
export function WithButtons({ buttons, children }: WithButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={useIsWide() ? styles.snug : styles.fill}>
      {children}
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  snug: { flexShrink: 1 },
  buttons: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
