import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ButtonRow } from '@/ui/button-row';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { YouTubeCredit } from '@/ui/youtube-credit';

import { MiniMap } from './mini-map';

const MAP_SHARE_OF_WINDOW = 0.27;
/** Past this many characters, the large face would push the list out of sight. */
const LONG_TITLE = 32;

interface MapHeaderProps {
  title: string;
  summary: string;
  /** Whether any of the list comes from YouTube. */
  credited: boolean;
  map: Omit<ComponentProps<typeof MiniMap>, 'style'>;
  /** Buttons. */
  children?: ReactNode;
}

/** Opens a Trail or a playlist: its map, its name, what it holds and what can be done with it. */
export function MapHeader({ title, summary, credited, map, children }: MapHeaderProps): ReactNode {
  const height = Math.round(useWindowDimensions().height * MAP_SHARE_OF_WINDOW);
  const variant = title.length > LONG_TITLE ? 'heading' : 'title';
  return (
    <View style={styles.header}>
      <MiniMap {...map} style={[styles.map, { height }]} />
      <View>
        <Text role="heading" aria-level={2} variant={variant} numberOfLines={4}>
          {title}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" color="quiet">
            {summary}
          </Text>
          {credited && <YouTubeCredit />}
        </View>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  map: { borderRadius: radius.control },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
