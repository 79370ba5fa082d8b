import type { FindCategory, FindMaterial } from '../records';

function createWordPattern(words: string): RegExp {
  return new RegExp(`\\b(${words.replaceAll(' ', '|')})(e?s)?\\b`, 'i');
}

/** The first match wins, so that a ring pull is trash and a coin weight is a relic. */
const CATEGORY_PATTERNS: [FindCategory, RegExp][] = [
  ['trash', /^(trash|rubbish|junk|scrap|foil)$/i],
  ['trash', createWordPattern('ring.?pull pull.?tab bottle.?(cap|top)')],
  ['relic', createWordPattern('coin.weight (harness|key|curtain).ring harness.pendant')],
  ['token', createWordPattern('token jett?on')],
  ['button', createWordPattern('button')],
  [
    'jewelry',
    createWordPattern('jewell?e?ry (ear)?ring brooch fibula pendant bracelet necklace locket'),
  ],
  [
    'coin',
    createWordPattern(
      'coin hammered (half)?penn(y|ie) (two|three|six)?pence farthing (half)?groat shilling florin ' +
        '(half)?crown sovereign guinea denarius sestertius dupondius nummus siliqua follis ' +
        'antoninianus radiate stater sceatt?a? cent nickel dime quarter dollar',
    ),
  ],
  [
    'relic',
    createWordPattern(
      'relic art[ei]fact buckle thimble musket(ball)? bullet bell seal weight whorl mount strap ' +
        'badge medal key spur axe(head)? arrowhead spoon pin hook',
    ),
  ],
];

const MATERIAL_PATTERNS: [FindMaterial, RegExp][] = [
  ['copper_alloy', /^((copper|cu)([ _-]?alloy)?|bronze|brass|ae)$/i],
  ['silver', /^((sterling )?silver|sterling|ag|ar)$/i],
  ['gold', /^((\d+ ?(ct|kt?) )?gold|au|av)$/i],
  ['lead', /^(lead|pb)([ _-]?alloy)?$/i],
  ['iron', /^(iron|fe|steel)$/i],
  ['aluminum', /^(alumini?um|alu?)$/i],
  ['other', /^other$/i],
];

export function inferCategory(text: string): FindCategory | null {
  if (text.toLowerCase() === 'other') return 'other';
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Matches the whole `text`, because "silver plated" is not silver. */
export function parseMaterial(text: string): FindMaterial | null {
  const name = text.replace(/\.$/, '');
  return MATERIAL_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}
