import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { GlyphShape, Sparkle, Stroke } from '../illustrations/Shapes';
import { CornerBadge, OUTLINE } from '../illustrations/StateScenes';

const CARD = { width: 44, height: 62, rx: 8, stroke: COLORS.background, strokeWidth: 3 };

/** A box that holds a spreadsheet, a photo and a trail. */
export function ArchiveIllustration({ isComplete }: { isComplete: boolean }): ReactElement {
  return (
    <View aria-hidden className="items-center">
      <Svg width={180} height={117} viewBox="0 10 200 130">
        <G transform="translate(40 38) rotate(-14)">
          <Rect {...CARD} fill={COLORS.primary} />
          <Stroke d="M10 12h4M20 12h14M10 21h4M20 21h14M10 30h4M20 30h14" color={COLORS.surface} />
        </G>
        <G transform="translate(117 27) rotate(14)">
          <Rect {...CARD} fill={ILLUSTRATION_COLORS.leaf} />
          <Stroke
            d="M11 44V15a4 4 0 0 1 8 0V30a4 4 0 0 0 8 0V15a4 4 0 0 1 8 0V44"
            color={COLORS.accent}
          />
        </G>
        <Rect {...CARD} x={78} y={18} fill={COLORS.accent} />
        <GlyphShape name="coin" x={100} y={44} size={28} color={COLORS.background} />
        <Rect {...OUTLINE} x={52} y={80} width={96} height={52} rx={10} />
        <Rect {...OUTLINE} x={44} y={70} width={112} height={20} rx={7} />
        <Stroke d="M88 106h24" width={4} />
        <Sparkle x={26} y={58} size={14} />
        <Sparkle x={176} y={34} size={18} color={COLORS.accent} />
        {isComplete && <CornerBadge color={COLORS.success} symbolPath="M-8 0l6 6l10 -11" />}
      </Svg>
    </View>
  );
}
