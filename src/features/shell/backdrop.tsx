import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { size, themedStyles } from '@/ui/theme';

/** A page with no header, for what comes before the app or in place of a screen. */
export function Backdrop({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
  },
}));
