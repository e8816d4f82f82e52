import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from './navigation';
import { IconButton } from './icon-button';
import { Text } from './text';
import { size, space, themedStyles } from './theme';

interface ScreenProps {
  /** Text, or a field that takes its place. */
  title: ReactNode;
  /** A tab has a large title and no Back, and its tab bar clears the home bar. */
  tab?: boolean;
  /** Uses a wide window's whole width, not one column. */
  wide?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** A header and a body, clear of the status bar, the home bar and the keyboard. */
export function Screen({
  title,
  tab = false,
  wide = false,
  actions,
  onBack = goBack,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.column, !wide && styles.narrow, safeArea]}>
        <View style={[styles.header, tab && styles.tabHeader]}>
          {!tab && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text role="heading" variant={tab ? 'title' : 'heading'} numberOfLines={1}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: size.column },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  tabHeader: { paddingLeft: space.md, paddingTop: space.md },
  title: { flex: 1, paddingLeft: space.xs, paddingRight: space.md },
}));
