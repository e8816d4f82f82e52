import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TourEntry } from '@/core/player/tour';
import type { CardExtras } from '@/ui/card';
import { EntryCard } from '@/ui/entry-card';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

/** The note stands whole under its card, since a preview has no editor in which to read the rest. */
export function PreviewItem({ item, ...extras }: CardExtras & { item: TourEntry }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <EntryCard {...extras} entry={item} />
      {!!item.note && (
        <View style={styles.note}>
          <Text selectable>{item.note}</Text>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderColor: colors.accent,
  },
}));
