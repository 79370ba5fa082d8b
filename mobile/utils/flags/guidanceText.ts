import { getArrowDeg, getDistanceM, type PlacedFlag, type Position } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { joinCaption, type MeasureFormatters } from '../measureFormatters';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const CLOCK_HOUR_COUNT = 12;

interface Guidance {
  flag: PlacedFlag;
  hasArrived: boolean;
  position: Position | null;
  headingDeg: number | null;
}

interface GuidanceText {
  title: string;
  caption: string;
  accessibilityLabel: string;
  /** Clockwise from the top of the screen. Null without `position` and after arrival. */
  arrowDeg: number | null;
}

function formatCompassDirection(bearingDeg: number): string {
  const direction = DIRECTIONS[Math.round((bearingDeg / 360) * DIRECTIONS.length)] ?? 'north';
  return i18n.t(`flags.guidance.directions.${direction}`);
}

function formatClockDirection(arrowDeg: number): string {
  const hour = Math.round((arrowDeg / 360) * CLOCK_HOUR_COUNT) || CLOCK_HOUR_COUNT;
  return i18n.t('flags.guidance.clockDirection', { hour });
}

function buildText(title: string, caption: string, arrowDeg: number | null = null): GuidanceText {
  return { title, caption, arrowDeg, accessibilityLabel: `${title}, ${caption}` };
}

/** Without `headingDeg`, the arrow is relative to the north-up map and the title names its direction. */
export function describeGuidance(
  { flag, hasArrived, position, headingDeg }: Guidance,
  { formatDistance }: MeasureFormatters,
): GuidanceText {
  const { flagNumber, note } = flag;
  if (hasArrived) {
    return buildText(
      i18n.t('flags.guidance.arrived', { flagNumber }),
      note ?? i18n.t('flags.outcomeQuestion'),
    );
  }
  const caption = joinCaption([i18n.t('flags.guidance.target', { flagNumber }), note]);
  if (!position) return buildText(i18n.t('flags.guidance.noFix'), caption);

  const distance = formatDistance(getDistanceM(position, flag)).text;
  const arrowDeg = getArrowDeg(position, flag, { compassDeg: headingDeg, courseDeg: 0 }) ?? 0;
  if (headingDeg === null) {
    const direction = formatCompassDirection(arrowDeg);
    return buildText(
      i18n.t('flags.guidance.distanceWithDirection', { distance, direction }),
      caption,
      arrowDeg,
    );
  }
  const accessibilityLabel = `${distance} ${formatClockDirection(arrowDeg)}, ${caption}`;
  return { title: distance, caption, arrowDeg, accessibilityLabel };
}
