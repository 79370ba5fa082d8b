import { COLORS, ILLUSTRATION_COLORS } from './tokens';

const { goldDark, goldDeep, goldLight, leaf, leafDark, leafLight, soil, soilDeep, soilLight } =
  ILLUSTRATION_COLORS;

interface ScenePath {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

/** `centers` is a list such as `10,20 30,40`. */
function buildCirclesPath(radius: number, centers: string): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .split(' ')
    .map((center) => `M${center}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`)
    .join('');
}

const SHEET_PATH = 'M88 58L306 36L330 214L104 240Z';
const SHEET_CORNERS = '88,58 306,36 330,214 104,240';
const TRAIL_PATH =
  'M158 166L153 112L165 110L170 165L182 163L177 109L189 107L194 162L206 160L201 106L213 104L216 138';

const PATHS: ScenePath[] = [
  // Today's fields.
  { d: 'M0 0H400V280H0Z', fill: leafDark },
  {
    d: 'M0 0H128L136 100L0 116ZM254 166L400 150V280H268ZM136 100L246 86L254 166L144 182Z',
    fill: leaf,
  },
  { d: 'M236 0H400V66L246 86ZM0 200L144 182L154 280H0Z', fill: soil },
  {
    d: 'M250 12L400 -6M252 28L400 10M254 44L400 26M256 60L400 42M0 216L134 199M0 232L136 215M0 248L138 231M0 264L140 247M0 280L142 263',
    stroke: soilLight,
    strokeWidth: 2,
  },
  {
    d: 'M0 116L136 100L400 66M128 0L154 280M236 0L268 280',
    stroke: soilDeep,
    strokeWidth: 5,
    opacity: 0.7,
  },
  { d: 'M0 200L144 182L254 166L400 150', stroke: COLORS.neutral, strokeWidth: 5, opacity: 0.45 },
  {
    d: buildCirclesPath(
      8,
      '22,110 38,114 54,107 366,72 382,66 130,24 264,250 356,246 372,256 368,236',
    ),
    fill: leafLight,
  },
  // The old map.
  { d: 'M92 66L310 44L334 222L108 248Z', fill: COLORS.background, opacity: 0.35 },
  { d: SHEET_PATH, fill: goldLight, opacity: 0.88 },
  { d: 'M136 100L246 86L254 166L144 182Z', fill: goldDark, opacity: 0.28 },
  {
    d: 'M241 43L306 36L311 77L246 86ZM100 192L144 186L149 235L104 240Z',
    fill: leafLight,
    opacity: 0.3,
  },
  {
    d: 'M93 105L136 100L311 77M133 54L149 234M241 43L261 221M186 49L190 93M202 178L207 228M99 184L144 178L254 162L322 155M100 192L144 186L255 170L323 163',
    stroke: soilLight,
    strokeWidth: 1.5,
  },
  {
    d: 'M96 140Q122 130 134 78T228 46M256 150Q280 140 316 112',
    stroke: soilLight,
    strokeWidth: 1.5,
    strokeDasharray: '3 4',
  },
  {
    d: buildCirclesPath(4, '258,56 274,66 286,50 296,64 260,73'),
    stroke: leafDark,
    strokeWidth: 1.2,
  },
  { d: 'M268 102l22 -3l1 9l-13 2l1 10l-9 1ZM276 184l18 -2l1 10l-18 2Z', fill: goldDeep },
  // A hunt, and the editor's handles.
  { d: TRAIL_PATH, stroke: soil, strokeWidth: 5.5 },
  { d: TRAIL_PATH, stroke: COLORS.accent, strokeWidth: 3 },
  {
    d: buildCirclesPath(6, '216,140'),
    fill: COLORS.position,
    stroke: COLORS.white,
    strokeWidth: 2.5,
  },
  { d: SHEET_PATH, stroke: COLORS.accent, strokeWidth: 2 },
  { d: buildCirclesPath(14, SHEET_CORNERS), fill: COLORS.accent, opacity: 0.25 },
  {
    d: buildCirclesPath(7, SHEET_CORNERS),
    fill: COLORS.accent,
    stroke: COLORS.background,
    strokeWidth: 2.5,
  },
];

/** An old map over farmland, as SVG attributes. The app and the portal both draw it. */
export const OVERLAY_SCENE = { viewBox: '0 0 400 280', paths: PATHS };
