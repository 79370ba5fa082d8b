import { COLORS, FONT_FAMILIES, type ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useScale } from '../../hooks/useScale';

/** Google Play requires at least 12 sp, and text that follows the system's size. */
const VARIANTS = {
  figure: { fontFamily: FONT_FAMILIES.display, fontSize: 33, lineHeight: 35 },
  headline: { fontFamily: FONT_FAMILIES.display, fontSize: 22, lineHeight: 26 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 16, lineHeight: 19 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 16 },
  smallLabel: { fontFamily: FONT_FAMILIES.display, fontSize: 12, lineHeight: 14 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 15 },
} as const;

interface WearTextProps extends Omit<TextProps, 'style'> {
  variant: keyof typeof VARIANTS;
  color?: ColorName;
  textAlign?: 'center' | 'left';
}

export function WearText({
  variant,
  color = 'foreground',
  textAlign = 'center',
  ...textProps
}: WearTextProps): ReactElement {
  const scale = useScale();
  const { fontFamily, fontSize, lineHeight } = VARIANTS[variant];

  return (
    <Text
      style={[
        styles.text,
        variant === 'figure' && styles.figure,
        {
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          color: COLORS[color],
          textAlign,
        },
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, userSelect: 'none' },
  figure: { fontVariant: ['tabular-nums'], letterSpacing: -1.2 },
});
