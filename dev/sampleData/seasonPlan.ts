import { SAMPLE_FIELDS, type SampleField } from '../map/sampleFields';
import { NOTABLE_FINDS, type FindTemplate } from './findCatalog';
import type { Strip } from './planLanes';

export interface HuntPlan {
  daysAgo: number;
  field: SampleField;
  strip: Strip;
  notableFind?: FindTemplate;
  notes?: string;
  trashKg?: number;
  /** The note of a flag that is still to be dug. */
  openFlagNote?: string;
  /** How many of the last digs were logged on the watch and still lack their details. */
  quickFindCount?: number;
}

const [longMeadow, churchPiece, millGround, homeClose, brookFurlong, barnLeys] = SAMPLE_FIELDS;

/** Oldest first, which is the order of the find numbers. */
export const SEASON_PLAN: HuntPlan[] = [
  { daysAgo: 153, field: homeClose, strip: [0, 0.3], notes: 'First visit. Ground baked hard.' },
  { daysAgo: 139, field: churchPiece, strip: [0, 0.3], notableFind: NOTABLE_FINDS.sixpence },
  { daysAgo: 125, field: barnLeys, strip: [0, 0.5] },
  { daysAgo: 118, field: churchPiece, strip: [0.25, 0.55], notes: 'Stubble still stiff.' },
  { daysAgo: 104, field: brookFurlong, strip: [0, 0.4], notableFind: NOTABLE_FINDS.spindleWhorl },
  { daysAgo: 97, field: millGround, strip: [0, 0.3] },
  { daysAgo: 90, field: millGround, strip: [0.2, 0.55], notableFind: NOTABLE_FINDS.wornPenny },
  { daysAgo: 82, field: homeClose, strip: [0.3, 0.7], notes: 'Sheep in. Keep the gate shut.' },
  { daysAgo: 76, field: barnLeys, strip: [0.5, 1], notableFind: NOTABLE_FINDS.signetRing },
  { daysAgo: 69, field: brookFurlong, strip: [0.35, 0.7] },
  { daysAgo: 62, field: churchPiece, strip: [0.5, 0.8] },
  { daysAgo: 55, field: longMeadow, strip: [0.85, 1], notes: 'Rained off early.' },
  { daysAgo: 41, field: millGround, strip: [0.5, 0.8], notes: 'Freshly rolled. Easy digging.' },
  { daysAgo: 34, field: homeClose, strip: [0.6, 1], notableFind: NOTABLE_FINDS.buckle },
  { daysAgo: 27, field: barnLeys, strip: [0.3, 0.7], notes: 'Frost until ten.' },
  {
    daysAgo: 20,
    field: brookFurlong,
    strip: [0.6, 1],
    notableFind: NOTABLE_FINDS.crotalBell,
    trashKg: 1.1,
  },
  {
    daysAgo: 13,
    field: millGround,
    strip: [0.7, 1],
    notableFind: NOTABLE_FINDS.nummus,
    openFlagNote: 'Faint high tone by the dark patch.',
  },
  { daysAgo: 9, field: homeClose, strip: [0.2, 0.4], notes: 'A quick hour along the old path.' },
  { daysAgo: 6, field: churchPiece, strip: [0.6, 1], notableFind: NOTABLE_FINDS.brooch },
  {
    daysAgo: 1,
    field: longMeadow,
    strip: [0.5, 1],
    notableFind: NOTABLE_FINDS.edwardPenny,
    notes: 'Damp soil, good depth. The west half is still to do.',
    quickFindCount: 3,
    trashKg: 1.4,
    openFlagNote: 'Deep signal, both ways.',
  },
];
