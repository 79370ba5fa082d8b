import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { GlyphShape, Sparkle, Stroke } from './Shapes';

const { stone, stoneLight } = ILLUSTRATION_COLORS;

export const OUTLINE = { fill: COLORS.surface, stroke: COLORS.primary, strokeWidth: 3 };

function Ground(): ReactElement {
  return (
    <>
      <Ellipse cx={100} cy={124} rx={72} ry={14} fill={stone} />
      <Stroke
        d="M42 122l-3 -8M47 122l2 -10M154 126l-2 -9M159 126l4 -7"
        color={stoneLight}
        width={2.5}
      />
    </>
  );
}

/** `symbolPath` is relative to the badge's center. */
export function CornerBadge({
  color,
  symbolPath,
}: {
  color: string;
  symbolPath: string;
}): ReactElement {
  return (
    <G transform="translate(146 114)">
      <Circle r={20} fill={color} stroke={COLORS.background} strokeWidth={4} />
      <Stroke d={symbolPath} color={COLORS.background} width={3.5} />
    </G>
  );
}

export function NoHuntsScene(): ReactElement {
  return (
    <>
      <Ground />
      <Ellipse
        cx={86}
        cy={121}
        rx={36}
        ry={10}
        fill="none"
        stroke={COLORS.accent}
        strokeWidth={2}
        opacity={0.55}
      />
      <Ellipse
        cx={86}
        cy={113}
        rx={24}
        ry={8}
        {...OUTLINE}
        stroke={COLORS.accent}
        strokeWidth={4}
      />
      <Stroke d="M86 112L120 58L131 54L148 27" width={4} />
      <Stroke d="M140 22q3 12 16 10M122 57L116 43" width={5} />
      <Stroke d="M90 98q12 2 7 -8t8 -9t5 -12" color={stoneLight} width={2} />
      <G transform="translate(110 36) rotate(-24)">
        <Rect x={-14} y={-10} width={28} height={19} rx={5} {...OUTLINE} />
        <Stroke d="M-6 3V1M0 3V-2M6 3V-4" color={COLORS.accent} />
      </G>
      <Sparkle x={56} y={78} size={18} color={COLORS.accent} />
      <Sparkle x={146} y={88} size={10} />
    </>
  );
}

export function NoFindsScene(): ReactElement {
  return (
    <>
      <Ground />
      <Ellipse cx={82} cy={124} rx={25} ry={7} fill={COLORS.background} />
      <G transform="translate(128 122) rotate(12)">
        <Stroke d="M0 -36V-76M-10 -96H10V-87a10 10 0 0 1 -20 0Z" width={4} />
        <Stroke d="M-15 -38H15V-20Q15 -4 0 4Q-15 -4 -15 -20Z" fill={COLORS.surface} />
      </G>
      <Path d="M106 128Q112 112 127 112T149 128Q128 133 106 128Z" fill={stoneLight} />
      <GlyphShape name="coin" x={78} y={80} size={46} />
      <Sparkle x={52} y={52} size={12} />
      <Sparkle x={102} y={46} size={16} color={COLORS.accent} />
    </>
  );
}

export function NoResultsScene(): ReactElement {
  return (
    <>
      <Stroke
        d="M36 122V52a13 13 0 0 1 26 0V116a13 13 0 0 0 26 0M134 60V48a13 13 0 0 1 26 0V96"
        color={stoneLight}
        strokeDasharray="1 8"
      />
      <Stroke d="M124 100L150 126" width={10} />
      <Circle cx={98} cy={74} r={36} {...OUTLINE} strokeWidth={4} />
      <Stroke d="M88 64L108 84M108 64L88 84" color={COLORS.accent} width={5} />
      <Stroke d="M72 68a27 27 0 0 1 16 -19" color={stoneLight} />
    </>
  );
}

export function NotFoundScene(): ReactElement {
  return (
    <>
      <Ground />
      <Ellipse cx={100} cy={125} rx={26} ry={7} fill={COLORS.background} />
      <Stroke
        d="M100 114C82 94 68 78 68 58a32 32 0 0 1 64 0C132 78 118 94 100 114Z"
        fill={COLORS.surface}
      />
      <Stroke d="M90 52a10 10 0 1 1 15 9q-5 3 -5 8M100 80v0.1" color={COLORS.accent} width={5} />
      <Sparkle x={150} y={52} size={12} />
      <Sparkle x={50} y={76} size={10} color={stoneLight} />
    </>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <>
      <Ground />
      <G transform="rotate(-6 100 124)">
        <Stroke d="M100 98V124" width={5} />
        <Stroke
          d="M92 28a9 9 0 0 1 16 0L141 85a9 9 0 0 1 -8 13H67a9 9 0 0 1 -8 -13Z"
          fill={COLORS.surface}
        />
        <Stroke d="M100 50V70M100 83v0.1" color={COLORS.warning} width={6} />
      </G>
      <Path d="M82 128Q88 118 100 118T118 128Q100 132 82 128Z" fill={stoneLight} />
    </>
  );
}

export function MailScene(): ReactElement {
  return (
    <>
      <Stroke d="M22 70H38M14 86H38M28 102H40" color={stoneLight} />
      <G transform="rotate(-6 104 82)">
        <Rect x={52} y={46} width={104} height={72} rx={12} {...OUTLINE} />
        <Stroke d="M62 108L86 86M146 108L122 86" color={stoneLight} />
        <Stroke d="M57 51L104 88L151 51" />
        <Circle
          cx={104}
          cy={86}
          r={15}
          fill={COLORS.accent}
          stroke={COLORS.surface}
          strokeWidth={3}
        />
        <Sparkle x={104} y={86} size={16} color={COLORS.background} />
      </G>
      <Sparkle x={168} y={34} size={14} color={COLORS.accent} />
    </>
  );
}

export function PermissionScene(): ReactElement {
  return (
    <>
      <Rect
        x={54}
        y={28}
        width={82}
        height={104}
        rx={12}
        fill={stone}
        transform="rotate(-9 95 80)"
      />
      <Rect x={60} y={24} width={84} height={110} rx={12} {...OUTLINE} />
      <Stroke
        d="M80 42L126 46L122 78L98 82L76 72Z"
        color={COLORS.success}
        width={2.5}
        fill={stone}
        strokeDasharray="5 5"
      />
      <Stroke d="M76 96H118" color={stoneLight} />
      <Stroke d="M76 118q8 -16 9 -7t7 1t7 0t12 1" width={2.5} />
      <CornerBadge color={COLORS.success} symbolPath="M-8 0L-2 6L8 -6" />
    </>
  );
}

export function OfflineMapScene(): ReactElement {
  const mapPath = 'M44 42L81 30L119 42L156 30V112L119 124L81 112L44 124Z';
  return (
    <>
      <Path d={mapPath} fill={COLORS.surface} />
      <Path d="M81 30L119 42V124L81 112Z" fill={stone} />
      <Stroke d={mapPath} />
      <Stroke d="M58 102Q64 66 86 78T130 64" color={COLORS.accent} strokeDasharray="1 7" />
      <Circle cx={136} cy={58} r={6} fill={COLORS.accent} />
      <CornerBadge color={COLORS.info} symbolPath="M0 -8V8M-7 1L0 8L7 1" />
    </>
  );
}
