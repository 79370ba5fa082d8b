import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS, GLYPH_PATHS, type ColorName, type GlyphName } from '@furrow/theme';
import type { ReactElement } from 'react';

import { Glyph } from './Glyph';

/** A find category, `flag`, or the name of an Ionicon. */
export type IconName = GlyphName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isGlyphName(name: IconName): name is GlyphName {
  return name in GLYPH_PATHS;
}

/** Hidden from screen readers: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  if (isGlyphName(name)) return <Glyph name={name} size={size} color={color} />;
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
