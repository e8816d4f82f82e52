import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function Headline({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View aria-live="polite" style={styles.headline}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Text color="quiet">{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});
