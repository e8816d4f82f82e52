import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { Announcement } from './announcement';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A line about the state of a screen, which stays for as long as it is true. */
export function Notice({ icon, message, action, style }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={[styles.notice, style]}>
      <Icon of={icon} size={18} color="accent" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {/* iOS has no live regions. */}
      {Platform.OS === 'ios' && <Announcement words={message} onAppearing />}
      {action && <Button {...action} kind="plain" style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentFill,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
}));
