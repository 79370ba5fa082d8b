import { isTrash } from '../finds';
import type { Find, FindMaterial } from '../records';
import { estimateMaxAgeYears } from './readAgeText';

export type TreasureCandidate = Pick<Find, 'category' | 'material' | 'estAge' | 'quantity'>;

/** The test of the Treasure Act 1996 or of its Designation Order 2002 that a find passes. */
export type TreasureReason =
  | 'preciousObject'
  | 'preciousCoins'
  | 'coinHoard'
  | 'prehistoricPreciousObject'
  | 'prehistoricHoard'
  | 'foundWithTreasure';

const TREASURE_AGE_YEARS = 300;
const OLD_COIN_AGE_YEARS = 100;
/** Prehistoric means Iron Age or earlier. */
const ROMAN_START_YEAR = 43;
/** A detector find of unknown `material` is presumed to be metal. */
const BASE_METALS: readonly (FindMaterial | null)[] = ['copper_alloy', 'lead', 'iron', null];

interface Traits {
  quantity: number;
  /** A token that was used as money counts as a coin (s. 3(2)). */
  isCoin: boolean;
  isPrecious: boolean;
  isBaseMetal: boolean;
  /** True for an unknown age, which s. 3(6) presumes to be old enough. */
  isOldEnough: boolean;
  /** False for an unknown age. */
  isPrehistoric: boolean;
}

interface StatutoryTest {
  reason: TreasureReason;
  /** The number of matching objects that one find must contain. */
  minQuantity: number;
  isMatch: (traits: Traits) => boolean;
}

/** Exceptional significance and former treasure trove are absent: no field of a find decides them. */
const STATUTORY_TESTS: StatutoryTest[] = [
  {
    reason: 'prehistoricPreciousObject',
    minQuantity: 1,
    isMatch: ({ isCoin, isPrecious, isPrehistoric }) => !isCoin && isPrecious && isPrehistoric,
  },
  {
    reason: 'preciousObject',
    minQuantity: 1,
    isMatch: ({ isCoin, isPrecious, isOldEnough }) => !isCoin && isPrecious && isOldEnough,
  },
  {
    reason: 'preciousCoins',
    minQuantity: 2,
    isMatch: ({ isCoin, isPrecious, isOldEnough }) => isCoin && isPrecious && isOldEnough,
  },
  {
    reason: 'coinHoard',
    minQuantity: 10,
    isMatch: ({ isCoin, isOldEnough }) => isCoin && isOldEnough,
  },
  {
    reason: 'prehistoricHoard',
    minQuantity: 2,
    isMatch: ({ isCoin, isBaseMetal, isPrehistoric }) => !isCoin && isBaseMetal && isPrehistoric,
  },
];

function isCoinOrToken({ category }: TreasureCandidate): boolean {
  return category === 'coin' || category === 'token';
}

function isPreciousMetal({ material }: TreasureCandidate): boolean {
  return material === 'gold' || material === 'silver';
}

function getTraits(find: TreasureCandidate, currentYear: number): Traits {
  const ageYears = estimateMaxAgeYears(find.estAge ?? '', currentYear);
  return {
    quantity: find.quantity,
    isCoin: isCoinOrToken(find),
    isPrecious: isPreciousMetal(find),
    isBaseMetal: BASE_METALS.includes(find.material),
    isOldEnough: ageYears === null || ageYears >= TREASURE_AGE_YEARS,
    isPrehistoric: ageYears !== null && currentYear - ageYears < ROMAN_START_YEAR,
  };
}

function sumQuantities(items: readonly { quantity: number }[]): number {
  return items.reduce((total, { quantity }) => total + quantity, 0);
}

/** `companions` are the other finds of the same group. Returns null when `find` passes no test. */
export function getTreasureReason(
  find: TreasureCandidate,
  companions: readonly TreasureCandidate[],
  currentYear: number,
): TreasureReason | null {
  const isAlone = find.quantity === 1 && companions.length === 0;
  // Most finds return here, before the costly reading of `estAge`.
  if (isTrash(find) || (isAlone && !isPreciousMetal(find))) return null;

  const traits = getTraits(find, currentYear);
  const groupTraits = companions
    .filter((companion) => !isTrash(companion))
    .map((companion) => getTraits(companion, currentYear))
    .concat(traits);
  const passedTests = STATUTORY_TESTS.filter(
    ({ isMatch, minQuantity }) => sumQuantities(groupTraits.filter(isMatch)) >= minQuantity,
  );
  if (passedTests.length === 0) return null;
  return passedTests.find(({ isMatch }) => isMatch(traits))?.reason ?? 'foundWithTreasure';
}

/** Applies the statutory tests of England and Wales to `quantity` objects that were found together. */
export function isLikelyTreasure(find: TreasureCandidate, currentYear: number): boolean {
  return getTreasureReason(find, [], currentYear) !== null;
}

/** Whether `group` has two or more coins with a known age of at least `OLD_COIN_AGE_YEARS`. */
export function hasSeveralOldCoins(
  group: readonly TreasureCandidate[],
  currentYear: number,
): boolean {
  const oldCoins = group
    .filter(isCoinOrToken)
    .filter(
      ({ estAge }) => (estimateMaxAgeYears(estAge ?? '', currentYear) ?? 0) >= OLD_COIN_AGE_YEARS,
    );
  return sumQuantities(oldCoins) >= 2;
}
