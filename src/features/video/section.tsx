import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

/** A part of Video Detail, with a hairline under it. */
export function Section({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().section}>{children}</View>;
}

interface SubjectProps {
  /** An icon or an initial. */
  emblem: ReactNode;
  title: string;
  detail: string;
  /** Drops under the words where they leave it no room. */
  action?: ReactNode;
}

/** Names the place or the channel that a section is about. */
export function Subject({ emblem, title, detail, action }: SubjectProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.subject}>
      <View style={styles.named}>
        <View aria-hidden style={styles.emblem}>
          {emblem}
        </View>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        </View>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const EMBLEM_SIZE = 40;

const useStyles = themedStyles((colors) => ({
  section: {
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  subject: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  named: {
    flexGrow: 99,
    flexBasis: 156,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accentFill,
  },
  words: { flex: 1 },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
