import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useScheme } from '@/ui/scheme';
import { radius } from '@/ui/theme';

const PAINT = {
  light: { sky: '#FFE7D3', sun: '#FFB27D', far: '#B4CDBB', mid: '#5F9478', near: '#1F4A38' },
  dark: { sky: '#1C2B33', sun: '#E9E2CF', far: '#2F4B47', mid: '#255040', near: '#153126' },
};
const BLAZE = '#F0601D';
const CHALK = '#FFFFFF';

const PINS = [
  { x: 74, y: 172, scale: 1.25 },
  { x: 196, y: 136, scale: 0.95 },
  { x: 272, y: 84, scale: 0.7 },
];
const PINES = [14, 32, 286, 306, 328];

/** A trail climbing into the hills, with a video at each bend. */
export function WelcomePicture(): ReactNode {
  const paint = PAINT[useScheme()];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        viewBox="0 0 340 210"
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={340} height={210} fill={paint.sky} />
        <Circle cx={112} cy={62} r={28} fill={paint.sun} />
        <Path d="M0 112 52 70l46 30 58-40 40 26 72-52 72 56v120H0z" fill={paint.far} />
        <Path d="M0 132c60-30 110-8 170-18s110-26 170-4v100H0z" fill={paint.mid} />
        <Path d="M0 160c70-18 130 12 200 8s100-16 140-12v54H0z" fill={paint.near} />
        {PINES.map((x, index) => (
          <Path
            key={x}
            d={`M${x} ${122 + (index % 2) * 8}l8 18h-4l8 22h-24l8-22h-4z`}
            fill={paint.near}
          />
        ))}
        <Path
          d="M40 214c-10-22 8-38 34-42s96 6 92-14 12-18 30-22 74-8 58-26 6-22 18-26"
          fill="none"
          stroke={CHALK}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="5 8"
        />
        {PINS.map(({ x, y, scale }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Path
              d="M0 0c-6-9-17-17-17-29a17 17 0 0 1 34 0C17-17 6-9 0 0z"
              fill={BLAZE}
              stroke={CHALK}
              strokeWidth={2.5}
            />
            <Path d="M-5-37l13 8-13 8z" fill={CHALK} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 96,
    maxHeight: 250,
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
});
