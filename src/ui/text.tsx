import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { Announcement } from './announcement';
import type { ColorRole } from './palette';
import { MODEST_GROWTH, themedStyles, typography } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const inks = useInks();
  const isAlert = props.role === 'alert';
  // On a phone, text ignores both of these.
  const isSpoken = isAlert || props['aria-live'] === 'polite';
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={variant === 'title' ? MODEST_GROWTH : undefined}
        {...props}
        style={[styles[variant], inks[color], centered ? styles.centered : styles.left, style]}
      />
      {isSpoken && typeof props.children === 'string' && (
        <Announcement words={props.children} onAppearing={isAlert} />
      )}
    </>
  );
}

// As sheets, since on web an inline style is compiled again at every render.
const styles = StyleSheet.create({
  ...typography,
  // Left, not natural: a right-to-left title would otherwise drift away from its thumbnail.
  left: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
