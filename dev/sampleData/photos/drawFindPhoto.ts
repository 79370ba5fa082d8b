import * as artifacts from './artifactReliefs';
import { drawBackdrop, FULL_FRAME, type Backdrop } from './backdrops';
import * as coins from './coinReliefs';
import { drawMetalFilter, type MetalName } from './metalFilter';

export const PHOTO_SIDE_PX = 680;
const SUBJECT_WIDTH_PX = 400;

const SUBJECTS = {
  pennyObverse: { relief: coins.CROWNED_HEAD, metal: 'silver', widthCm: 1.9 },
  pennyReverse: { relief: coins.LONG_CROSS, metal: 'silver', widthCm: 1.9 },
  romanBronze: { relief: coins.ROMAN_BUST, metal: 'bronze', widthCm: 1.8 },
  halfpenny: { relief: coins.GEORGIAN_BUST, metal: 'copper', widthCm: 2.9 },
  sixpence: { relief: coins.SIXPENCE, metal: 'silver', widthCm: 1.9 },
  leadToken: { relief: coins.PETAL_TOKEN, metal: 'lead', widthCm: 2.2 },
  buckle: { relief: artifacts.BUCKLE, metal: 'bronze', widthCm: 3.8 },
  thimble: { relief: artifacts.THIMBLE, metal: 'brass', widthCm: 2.3 },
  crotalBell: { relief: artifacts.CROTAL_BELL, metal: 'brass', widthCm: 4 },
  musketBall: { relief: artifacts.MUSKET_BALL, metal: 'lead', widthCm: 2.5 },
  fingerRing: { relief: artifacts.FINGER_RING, metal: 'gold', widthCm: 2.6 },
  brooch: { relief: artifacts.BROOCH, metal: 'silver', widthCm: 3 },
  button: { relief: artifacts.BUTTON, metal: 'brass', widthCm: 3.2 },
  spindleWhorl: { relief: artifacts.SPINDLE_WHORL, metal: 'lead', widthCm: 3.2 },
  ringPull: { relief: artifacts.RING_PULL, metal: 'aluminum', widthCm: 4.5 },
} satisfies Record<string, { relief: string; metal: MetalName; widthCm: number }>;

export type PhotoSubject = keyof typeof SUBJECTS;

/** Returns a square SVG document. Each subject has its own tilt, wear and ground. */
export function drawFindPhoto(subject: PhotoSubject, backdrop: Backdrop): string {
  const seed = Object.keys(SUBJECTS).indexOf(subject) + 1;
  const { relief, metal, widthCm } = SUBJECTS[subject];
  const tiltDegrees = backdrop === 'soil' ? ((seed * 17) % 50) - 25 : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIDE_PX}" height="${PHOTO_SIDE_PX}"
    viewBox="-340 -340 680 680">
    ${drawMetalFilter(metal, seed)}
    <filter id="shadow" width="1.4" height="1.4">
      <feDropShadow dx="9" dy="12" stdDeviation="8" flood-opacity="0.75"/>
    </filter>
    <radialGradient id="vignette" cx="0.4" cy="0.36" r="0.8">
      <stop stop-color="#FFE9BE" stop-opacity="0.1"/>
      <stop offset="0.35" stop-opacity="0.1"/>
      <stop offset="1" stop-opacity="0.45"/>
    </radialGradient>
    ${drawBackdrop(backdrop, SUBJECT_WIDTH_PX / widthCm, seed)}
    <g filter="url(#shadow)">
      <g filter="url(#metal)"><g transform="rotate(${tiltDegrees})">${relief}</g></g>
    </g>
    <rect ${FULL_FRAME} fill="url(#vignette)"/>
  </svg>`;
}
