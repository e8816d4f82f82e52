import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS_KM } from '@/core/filters';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { size, space, useColors } from '@/ui/theme';

interface RadiusFieldProps {
  value: number;
  onChange: (radiusKm: number) => void;
}

/** The buttons reach an exact figure, and serve a keyboard, which the slider doesn't on web. */
export function RadiusField({ value, onChange }: RadiusFieldProps): ReactNode {
  const colors = useColors();
  const { min, max } = RADIUS_KM;
  return (
    <View>
      <View style={styles.row}>
        <Text variant="label">Radius</Text>
        <Text variant="label" color="accent" aria-live="polite">{`${value} km`}</Text>
      </View>
      <Text variant="caption" color="quiet">
        Around a point that you tap or a place that you choose
      </Text>
      <View style={styles.row}>
        <IconButton
          label="Smaller radius"
          icon={Minus}
          onPress={() => onChange(Math.max(min, value - 1))}
        />
        <Slider
          // The native slider is handed its props as they are, and knows no `aria-` names.
          accessibilityLabel="Radius"
          accessibilityValue={{ text: `${value} km` }}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={`${value} km`}
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={value}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          label="Larger radius"
          icon={Plus}
          onPress={() => onChange(Math.min(max, value + 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  slider: { flex: 1, height: size.target },
});
