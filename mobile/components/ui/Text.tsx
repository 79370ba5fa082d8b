import { COLORS, type ColorName } from '@furrow/theme';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from './mergeClasses';

// Large type scales less than body text, as in the system's own styles.
const VARIANTS = {
  largeTitle: { classes: 'font-display text-3xl tracking-[-0.6px]', maxScale: 1.4 },
  title: { classes: 'font-display text-2xl tracking-[-0.4px]', maxScale: 1.5 },
  heading: { classes: 'font-display text-xl tracking-[-0.3px]', maxScale: 1.7 },
  body: { classes: 'font-regular text-base', maxScale: 2 },
  bodyBold: { classes: 'font-bold text-base', maxScale: 2 },
  label: { classes: 'font-medium text-sm', maxScale: 2 },
  labelBold: { classes: 'font-bold text-sm', maxScale: 2 },
  footnote: { classes: 'font-regular text-sm text-secondary', maxScale: 2 },
  caption: { classes: 'font-regular text-xs text-secondary', maxScale: 2 },
  overline: { classes: 'font-bold text-xs uppercase tracking-[0.3px] text-secondary', maxScale: 2 },
};

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

/** Limits the scale of every `Text` inside it. Only for controls that would otherwise hide a map. */
export const MaxFontScaleContext = createContext(Infinity);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** For a color chosen at run time. It takes precedence over a `text-*` class. */
  color?: ColorName;
  /** Gives all digits one width, so that a live figure does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isTabular,
  maxFontSizeMultiplier,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { classes, maxScale } = VARIANTS[variant];
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier ?? maxScale, inheritedMaxScale)}
      className={mergeClasses('text-foreground', classes, className)}
      style={[color && { color: COLORS[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}
