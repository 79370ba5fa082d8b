import { normalizeAgeText } from './normalizeAgeText';
import { PERIOD_START_YEARS } from './periods';

export interface AgeReading {
  maxAgeYears: number;
  /** False when the text names one year or one age. */
  isRange: boolean;
}

/** A year, decade, century or period. `startYear` is negative for BC. */
interface DateTerm {
  startYear: number;
  isRange: boolean;
}

const DURATION_PATTERN =
  /^(less than |under |up to )?(\d+)(?: ?(?:-|to|or) ?(\d+))? ?(years?|yrs?|centuries)(?: old| ago)?$/;
const BARE_AGE_PATTERN = /^[1-9]\d{0,2}$/;
const MASKED_YEAR_PATTERN = /^(?:1\d|20)[\d?]\?$/;
const TERM_PATTERN = /^(?:(early|mid|late) )?(?:(ad|bc) )?([1-9]\d{0,3})(th|s)?(?: (ad|bc))?$/;
const CIRCA_PATTERN = /\b(?:circa|ca|c)(?![a-z])\.?(?= ?\w)/g;
const LOWER_BOUND_PATTERN = /^(?:after|since|from|post(?! medieval)) /;
const SHORTENED_RANGE_PATTERN = /\b(\d{4})(s?) ?[-/] ?(\d\d?)(?=s?\b)/g;
const RANGE_SEPARATOR = /[-/]|\b(?:to|or)\b/;
const LIST_SEPARATOR = /[;()]|,(?! ?\d{3}\b)/;
const PERIOD_NAMES = [...PERIOD_START_YEARS.keys()].sort((a, b) => b.length - a.length);
/** The lazy qualifier lets a name such as "early medieval" match as a whole. */
const PERIOD_PATTERN = new RegExp(
  `\\b(?:(?:early|mid|middle|late) )??(${PERIOD_NAMES.join('|')})\\b`,
  'g',
);

const QUALIFIER_FRACTIONS: Record<string, number> = { mid: 1 / 3, late: 2 / 3 };

/** Listing the finds to report reads the age of every find, and most share a few texts. */
const maxAgesByKey = new Map<string, number | undefined>();

function readDuration(text: string): AgeReading | null {
  if (BARE_AGE_PATTERN.test(text)) return { maxAgeYears: Number(text), isRange: false };
  const [, limit, first, last, unit] = DURATION_PATTERN.exec(text) ?? [];
  if (!first) return null;
  const unitYears = unit === 'centuries' ? 100 : 1;
  return {
    maxAgeYears: Math.max(Number(first), Number(last ?? first)) * unitYears,
    isRange: Boolean(limit ?? last),
  };
}

/** "195?" is a year of the 1950s or an uncertain age, so the older reading applies. */
function readMaskedYear(text: string, currentYear: number): AgeReading | null {
  if (!MASKED_YEAR_PATTERN.test(text)) return null;
  const startYear = Number(text.replace(/\?/g, '0'));
  return { maxAgeYears: Math.max(currentYear - startYear, parseInt(text, 10)), isRange: true };
}

/** `term` inherits BC and "century" from the rest of `text`, as in "3-2nd century BC". */
function readDateTerm(term: string, text: string): DateTerm | null {
  const periodStartYear = PERIOD_START_YEARS.get(term);
  if (periodStartYear !== undefined) return { startYear: periodStartYear, isRange: true };

  const [, qualifier = '', eraBefore, digits, suffix, eraAfter] = TERM_PATTERN.exec(term) ?? [];
  if (!digits) return null;
  const value = Number(digits);
  const era = eraBefore ?? eraAfter;
  const isBc = text.includes('bc') && era !== 'ad';
  const isImpliedCentury = !suffix && !era && value <= 20 && /\dth/.test(text);
  const fraction = QUALIFIER_FRACTIONS[qualifier] ?? 0;

  if (suffix === 'th' || isImpliedCentury) {
    const startYear = isBc ? -value * 100 : (value - 1) * 100;
    return { startYear: startYear + Math.round(fraction * 100), isRange: true };
  }
  if (suffix === 's') {
    if (isBc || value < 100 || value % 10 !== 0) return null;
    const spanYears = value % 100 === 0 ? 100 : 10;
    return { startYear: value + Math.round(fraction * spanYears), isRange: true };
  }
  return { startYear: isBc ? -value : value, isRange: false };
}

/** A number under 1000 or a multiple of 500 is as likely an age as a year. */
function isAmbiguousNumber(term: string): boolean {
  return /^\d+$/.test(term) && (Number(term) < 1000 || Number(term) % 500 === 0);
}

/** An open end of a range, as in "-1800", yields an empty term. */
function splitDateTerms(text: string): string[] {
  return text
    .replace(LOWER_BOUND_PATTERN, '')
    .replace(CIRCA_PATTERN, '')
    .replace(
      SHORTENED_RANGE_PATTERN,
      (_match, start: string, suffix: string, end: string) =>
        `${start}${suffix}-${start.slice(0, -end.length)}${end}`,
    )
    .replace(PERIOD_PATTERN, ';$1;')
    .split(RANGE_SEPARATOR)
    .flatMap((bound) => {
      const terms = bound.split(LIST_SEPARATOR).map((term) => term.trim());
      return terms.some(Boolean) ? terms.filter(Boolean) : [''];
    });
}

function readDates(text: string, currentYear: number): AgeReading | null {
  const terms = splitDateTerms(text);
  const hasReversedEras = /\bad\b.*\bbc\b/.test(text);
  if (hasReversedEras || terms.every(isAmbiguousNumber)) return null;

  const dates = terms.flatMap((term) => readDateTerm(term, text) ?? []);
  const startYears = dates.map(({ startYear }) => startYear);
  if (dates.length < terms.length || Math.max(...startYears) > currentYear) return null;

  const earliestYear = Math.min(...startYears);
  return {
    // There is no year 0.
    maxAgeYears: currentYear - earliestYear - (earliestYear < 0 ? 1 : 0),
    isRange:
      dates.length > 1 || dates.some(({ isRange }) => isRange) || LOWER_BOUND_PATTERN.test(text),
  };
}

/** Returns null unless every word of `text` is understood and the text has an oldest age. */
export function readAgeText(text: string, currentYear: number): AgeReading | null {
  const normalizedText = normalizeAgeText(text);
  return (
    readDuration(normalizedText) ??
    readMaskedYear(normalizedText, currentYear) ??
    readDates(normalizedText, currentYear)
  );
}

/** The oldest age that `text` allows, or null when that is unknown. */
export function estimateMaxAgeYears(text: string, currentYear: number): number | null {
  const key = `${currentYear} ${text}`;
  if (!maxAgesByKey.has(key)) maxAgesByKey.set(key, readAgeText(text, currentYear)?.maxAgeYears);
  return maxAgesByKey.get(key) ?? null;
}
