import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { space } from './theme';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
