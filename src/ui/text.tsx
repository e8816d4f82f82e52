import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { Announcement } from './announcement';
import type { ColorRole } from './palette';
import { MODEST_GROWTH, typography, useColors } from './theme';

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
  const colors = useColors();
  // Left, not natural: a right-to-left title would otherwise drift away from its thumbnail.
  const textAlign = centered ? 'center' : 'left';
  const isAlert = props.role === 'alert';
  // On a phone, text ignores both of these.
  const isSpoken = isAlert || props['aria-live'] === 'polite';
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={variant === 'title' ? MODEST_GROWTH : undefined}
        {...props}
        style={[typography[variant], { color: colors[color], textAlign }, style]}
      />
      {isSpoken && typeof props.children === 'string' && (
        <Announcement words={props.children} onAppearing={isAlert} />
      )}
    </>
  );
}
