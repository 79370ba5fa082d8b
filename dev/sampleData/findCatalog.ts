import type { FindCategory, FindMaterial } from '@furrow/core';

import type { PhotoSubject } from './photos/drawFindPhoto';

export interface FindTemplate {
  category: FindCategory;
  title: string;
  material?: FindMaterial;
  estAge?: string;
  notes?: string;
  /** A typical weight. Templates without one are logged unweighed. */
  weightKg?: number;
  photoSubjects?: PhotoSubject[];
}

/** Each of these occurs once in `SEASON_PLAN`. */
export const NOTABLE_FINDS = {
  edwardPenny: {
    category: 'coin',
    title: 'Edward I hammered penny',
    material: 'silver',
    estAge: '1279–1307',
    notes:
      'London mint, full flan. Faint but repeatable both ways, on edge in the side of the plug.',
    photoSubjects: ['pennyReverse', 'pennyObverse'],
  },
  wornPenny: {
    category: 'coin',
    title: 'Hammered silver penny',
    material: 'silver',
    estAge: '14th century',
    notes: 'First hammered off this farm. Rinsed only. Class still to be worked out.',
    photoSubjects: ['pennyObverse', 'pennyReverse'],
  },
  nummus: {
    category: 'coin',
    title: 'Constantine I nummus',
    material: 'copper_alloy',
    estAge: 'AD 307–337',
    notes: 'From the dark patch with the gray pottery. Worth going over slowly after plowing.',
    photoSubjects: ['romanBronze', 'romanBronze'],
  },
  sixpence: {
    category: 'coin',
    title: 'Victoria sixpence',
    material: 'silver',
    estAge: '1887',
    notes: 'Jubilee head, hardly worn. On the line of the old footpath.',
    photoSubjects: ['sixpence', 'sixpence'],
  },
  signetRing: {
    category: 'jewelry',
    title: 'Gold signet ring',
    material: 'gold',
    estAge: 'c. 1900',
    notes: '9 carat, Birmingham mark. Sounded just like foil. Showed the farmer on the way out.',
    photoSubjects: ['fingerRing', 'fingerRing'],
  },
  brooch: {
    category: 'jewelry',
    title: 'Medieval annular brooch',
    material: 'silver',
    estAge: '13th century',
    notes: 'Pin still in place, six empty collets. Bagged for the finds liaison officer.',
    photoSubjects: ['brooch', 'brooch'],
  },
  crotalBell: {
    category: 'relic',
    title: 'Crotal bell',
    material: 'copper_alloy',
    estAge: '18th century',
    notes: 'Complete, and it still rings.',
    photoSubjects: ['crotalBell', 'crotalBell'],
  },
  spindleWhorl: {
    category: 'relic',
    title: 'Lead spindle whorl',
    material: 'lead',
    estAge: 'Medieval',
    notes: 'Ribs and pellets on both faces.',
    photoSubjects: ['spindleWhorl'],
  },
  buckle: {
    category: 'relic',
    title: 'Spectacle buckle',
    material: 'copper_alloy',
    estAge: '1550–1650',
    notes: 'Even green patina. The pin still moves.',
    photoSubjects: ['buckle', 'buckle'],
  },
} satisfies Record<string, FindTemplate>;

export const COMMON_FINDS: FindTemplate[] = [
  {
    category: 'coin',
    title: 'George III halfpenny',
    material: 'copper_alloy',
    estAge: '1770–1775',
    photoSubjects: ['halfpenny'],
  },
  {
    category: 'coin',
    title: 'Roman bronze',
    material: 'copper_alloy',
    estAge: '4th century',
    notes: 'Bust shows, reverse is gone.',
    photoSubjects: ['romanBronze'],
  },
  {
    category: 'coin',
    title: 'Worn Georgian copper',
    material: 'copper_alloy',
    estAge: 'Georgian',
    notes: 'No date left.',
  },
  {
    category: 'relic',
    title: 'Musket ball',
    material: 'lead',
    estAge: '17th century',
    notes: 'Unfired, with the casting seam.',
    photoSubjects: ['musketBall'],
  },
  {
    category: 'relic',
    title: 'Brass thimble',
    material: 'copper_alloy',
    estAge: 'Victorian',
    photoSubjects: ['thimble'],
  },
  {
    category: 'relic',
    title: 'Double loop buckle',
    material: 'copper_alloy',
    estAge: '17th century',
    photoSubjects: ['buckle'],
  },
  {
    category: 'button',
    title: 'Dandy button',
    material: 'copper_alloy',
    estAge: 'c. 1780',
    notes: 'Star pattern, shank missing.',
    photoSubjects: ['button'],
  },
  {
    category: 'button',
    title: 'Gilt coat button',
    material: 'copper_alloy',
    estAge: '19th century',
    photoSubjects: ['button'],
  },
  { category: 'button', title: 'Tombac button', material: 'copper_alloy', estAge: '18th century' },
  {
    category: 'token',
    title: 'Lead farm token',
    material: 'lead',
    estAge: '1700–1800',
    notes: 'Six petals, blank on the back.',
    photoSubjects: ['leadToken'],
  },
  {
    category: 'other',
    title: 'Copper alloy fragment',
    material: 'copper_alloy',
    notes: 'Pot leg? Ask at the club.',
  },
];

export const TRASH_FINDS: FindTemplate[] = [
  { category: 'trash', title: 'Ring pull', material: 'aluminum', photoSubjects: ['ringPull'] },
  { category: 'trash', title: 'Shotgun caps', weightKg: 0.05 },
  { category: 'trash', title: 'Shredded can', material: 'aluminum', weightKg: 0.03 },
  { category: 'trash', title: 'Scrap lead', material: 'lead', weightKg: 0.2 },
  {
    category: 'trash',
    title: 'Broken plow tip',
    material: 'iron',
    notes: 'Left by the gate for the scrap bin.',
    weightKg: 0.9,
  },
  { category: 'trash', title: 'Fence wire', material: 'iron', weightKg: 0.3 },
  { category: 'trash', title: 'Foil' },
  { category: 'trash', title: '' },
];

export const TARGET_ID_RANGES: Record<FindMaterial, [min: number, max: number]> = {
  iron: [4, 18],
  aluminum: [38, 58],
  gold: [42, 56],
  lead: [55, 76],
  copper_alloy: [58, 86],
  silver: [52, 80],
  other: [20, 90],
};

export const FLAG_NOTES = [
  'Deep, faint signal. Come back with the big coil.',
  'Pottery and oyster shell on the surface.',
  'Lots of iron here. Old building?',
  'Ground too hard to dig. Try after rain.',
  'One-way signal under the stubble.',
  'Land drain. Do not dig.',
];
