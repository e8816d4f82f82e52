import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AdSlotProps } from '@/ports/ad-slot';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

import { useSwitches, type SampleWorld } from './sample-world';

/** A standard phone banner's. */
const HEIGHT = 50;

/** No ad until the strip switches one on. */
export function SampleAd({ world, personalised }: AdSlotProps & { world: SampleWorld }): ReactNode {
  const styles = useStyles();
  if (!useSwitches(world).adBanner) return null;
  return (
    <View role="complementary" aria-label="Sample ad" style={styles.banner}>
      <Text variant="label">Sample ad</Text>
      <Text variant="caption" color="quiet">
        {personalised ? 'Personalised' : 'Not personalised'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
