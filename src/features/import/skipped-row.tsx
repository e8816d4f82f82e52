import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SKIP_REASONS, skippedTitle, type Skipped } from '@/core/files/skipped';
import { joinDetails } from '@/core/format';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const NAMES_AT_FIRST = 3;
const NAMES_PER_PRESS = 200;

/** One reason, with the names of what it applies to, so that they can be added by hand. */
export function SkippedRow({ skipped }: { skipped: Skipped }): ReactNode {
  const [shown, setShown] = useState(NAMES_AT_FIRST);
  const names = skipped.names.filter(Boolean);
  return (
    <View style={styles.row}>
      <Icon of={CircleMinus} color="accent" />
      <View style={styles.words}>
        <Text variant="label">{skippedTitle(skipped)}</Text>
        {names.length > 0 && <Text variant="caption">{joinDetails(...names.slice(0, shown))}</Text>}
        <Text variant="caption" color="quiet">
          {SKIP_REASONS[skipped.reason].why}
        </Text>
        {names.length > shown && (
          <Button
            label="Show more names"
            kind="plain"
            onPress={() => setShown(shown + NAMES_PER_PRESS)}
            style={styles.more}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
