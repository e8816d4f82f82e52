import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Announcement } from '@/ui/announcement';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { MODEST_GROWTH, space } from '@/ui/theme';

interface PlayerMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** The player's space is fixed, and the buttons have to stay in it. */
const WORDS = {
  color: 'onMedia',
  centered: true,
  numberOfLines: 2,
  maxFontSizeMultiplier: MODEST_GROWTH,
} as const;

/** Stands in the player's place when there is nothing to play. */
export function PlayerMessage({ icon, title, message, children }: PlayerMessageProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Icon of={icon} size={26} color="onMedia" />
      {Platform.OS === 'ios' && <Announcement words={title} onAppearing />}
      <View role="status" aria-live="polite">
        <Text variant="heading" {...WORDS}>
          {title}
        </Text>
        <Text variant="caption" {...WORDS}>
          {message}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
