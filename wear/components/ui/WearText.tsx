import { COLORS, FONT_FAMILIES, type ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useScale } from '../../hooks/useScale';

/** The faces cannot scroll, so small text grows with the system setting and large text does not. */
const VARIANTS = {
  timer: { fontFamily: FONT_FAMILIES.display, fontSize: 36, lineHeight: 38, maxFontScale: 1 },
  headline: { fontFamily: FONT_FAMILIES.display, fontSize: 24, lineHeight: 29, maxFontScale: 1 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 18, lineHeight: 22, maxFontScale: 1.1 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 17, maxFontScale: 1.3 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16, maxFontScale: 1.3 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14, maxFontScale: 1.3 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14, maxFontScale: 1.3 },
} as const;

interface WearTextProps extends Omit<TextProps, 'style'> {
  variant: keyof typeof VARIANTS;
  color?: ColorName;
}

export function WearText({
  variant,
  color = 'foreground',
  ...textProps
}: WearTextProps): ReactElement {
  const scale = useScale();
  const { fontFamily, fontSize, lineHeight, maxFontScale } = VARIANTS[variant];

  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        variant === 'timer' && styles.timer,
        {
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          color: COLORS[color],
        },
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'center', userSelect: 'none' },
  timer: { fontVariant: ['tabular-nums'], letterSpacing: -1.2 },
});
