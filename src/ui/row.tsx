import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { space, useReadableWidth } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface RowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  detail?: string | null;
  icon?: LucideIcon;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** May hold a control only when the row itself has no `onPress`. */
  trailing?: ReactNode;
  danger?: boolean;
}

/** A line of a list or a menu. */
export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  danger = false,
  onPress,
  ...props
}: RowProps): ReactNode {
  const flexBasis = useReadableWidth();
  const content = (
    <>
      {icon && <Icon of={icon} color={danger ? 'danger' : 'quiet'} />}
      {leading}
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'ink'} numberOfLines={3}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View style={[styles.row, styles.wraps]}>
        <View style={[styles.content, { flexBasis }]}>{content}</View>
        {trailing}
      </View>
    );
  }
  return (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  wraps: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: space.xs },
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
