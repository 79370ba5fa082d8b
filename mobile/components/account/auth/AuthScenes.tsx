import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Sparkle, Stroke } from '../../illustrations/Shapes';
import { CornerBadge, OUTLINE } from '../../illustrations/StateScenes';

export function AccountScene(): ReactElement {
  return (
    <>
      <Rect x={44} y={42} width={108} height={76} rx={12} {...OUTLINE} />
      <Circle cx={76} cy={71} r={9} fill={COLORS.info} />
      <Path d="M60 99a16 15 0 0 1 32 0Z" fill={COLORS.info} />
      <Stroke d="M104 68H136" width={4} />
      <Stroke d="M104 80H130M104 91H118" color={ILLUSTRATION_COLORS.stoneLight} width={4} />
      <CornerBadge color={COLORS.info} symbolPath="M-5 -4a5 5 0 1 1 7.5 4.3Q0 1.7 0 3M0 9v0.1" />
      <Sparkle x={166} y={36} size={14} color={COLORS.info} />
      <Sparkle x={30} y={100} size={9} />
    </>
  );
}

export function ExpiredLinkScene(): ReactElement {
  return (
    <>
      <Rect x={46} y={44} width={104} height={74} rx={12} {...OUTLINE} />
      <Stroke d="M58 58L92 84a10 10 0 0 0 12 0L138 58" />
      <CornerBadge color={COLORS.warning} symbolPath="M0 -8V1M0 8v0.1" />
    </>
  );
}

export function OfflineScene(): ReactElement {
  return (
    <>
      <Path
        d="M64 116a24 24 0 0 1 -2 -48a35 35 0 0 1 68 -2a25 25 0 0 1 2 50Z"
        strokeLinejoin="round"
        {...OUTLINE}
      />
      <Stroke
        d="M79 99V94M91 99V87M103 99V80M115 99V73"
        color={ILLUSTRATION_COLORS.stoneLight}
        width={6}
      />
      <CornerBadge color={COLORS.neutral} symbolPath="M-6 -6L6 6M6 -6L-6 6" />
    </>
  );
}
