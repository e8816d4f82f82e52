import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { Announcement } from './announcement';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles, useReadableWidth } from './theme';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A line about the state of a screen, which stays for as long as it is true. */
export function Notice({ icon, message, action, style }: NoticeProps): ReactNode {
  const styles = useStyles();
  const flexBasis = useReadableWidth();
  return (
    <View role="status" aria-live="polite" style={[styles.notice, style]}>
      <View style={[styles.words, action && { flexBasis }]}>
        <Icon of={icon} size={18} color="accent" />
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {/* iOS has no live regions. */}
      {Platform.OS === 'ios' && <Announcement words={message} onAppearing />}
      {action && <Button {...action} kind="plain" style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentFill,
  },
  words: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  message: { flexShrink: 1, paddingVertical: space.sm },
  action: { paddingHorizontal: space.xs },
}));
