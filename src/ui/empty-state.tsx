import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Announcement } from './announcement';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** For one inside a live region, which iOS lacks. */
  spoken?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

/** For a list with nothing in it, and for one that failed to load. */
export function EmptyState({ icon, title, message, spoken, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.picture}>
        <Svg width={220} height={76}>
          <Path
            d="M4 60C34 78 44 14 78 30S128 56 150 46 180 2 216 16"
            fill="none"
            stroke={colors.outline}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray="2 8"
          />
        </Svg>
        <View style={styles.sign}>
          <Icon of={icon} size={28} color="accent" />
        </View>
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {!!message && (
        <Text color="quiet" centered>
          {message}
        </Text>
      )}
      {spoken && Platform.OS === 'ios' && <Announcement words={title} onAppearing />}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  picture: { alignItems: 'center', justifyContent: 'center', marginBottom: space.sm },
  sign: {
    position: 'absolute',
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.accentFill,
  },
  actions: { alignSelf: 'center', maxWidth: '100%', gap: space.sm, marginTop: space.sm },
}));
