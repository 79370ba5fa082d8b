import { COLORS, type Tone } from '@furrow/theme';
import type { ViewStyle } from 'react-native';

/** 40% opacity, as the last byte of a hexadecimal color. */
const OUTLINE_ALPHA = '66';

export function getOutlineStyle(tone: Tone): ViewStyle {
  return { borderColor: `${COLORS[tone]}${OUTLINE_ALPHA}` };
}
