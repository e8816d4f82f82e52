import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/ui/button-row';
import { space, themedStyles } from '@/ui/theme';

/** Buttons that stay in reach while the content above them scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
