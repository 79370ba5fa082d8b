import { FIND_CATEGORIES, type Find, type Hunt } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { getHuntTitle } from '../hunts/huntTitle';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};
/** "No. 214", "no 214" or "#214", after normalization. */
const FIND_NUMBER_PATTERN = /^(?:no\.?|#)\s*(\d+)$/;

/** Records are immutable, so a cached text never needs invalidation. */
const searchTextsByRecord = new WeakMap<Find | Hunt, string>();

/** Also drops apostrophes, which one keyboard types straight and another curly. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[øłđæœß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .trim();
}

function getSearchText(record: Find | Hunt): string {
  const cachedText = searchTextsByRecord.get(record);
  if (cachedText !== undefined) return cachedText;

  const fields = 'category' in record ? [record.title, record.estAge] : [getHuntTitle(record)];
  const text = normalizeText([...fields, record.notes].join(' '));
  searchTextsByRecord.set(record, text);
  return text;
}

function splitIntoTerms(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

function createFindPredicate(term: string, hunts: readonly Hunt[]): (find: Find) => boolean {
  const findNumber = Number(term);
  const categories = FIND_CATEGORIES.filter((category) =>
    i18n.t(`finds.categories.plural.${category}`).toLowerCase().startsWith(term),
  );
  const huntIds = new Set<string | null>(
    hunts
      .filter(({ siteName }) => normalizeText(siteName ?? '').includes(term))
      .map(({ id }) => id),
  );
  return (find) =>
    find.findNumber === findNumber ||
    categories.includes(find.category) ||
    huntIds.has(find.huntId) ||
    getSearchText(find).includes(term);
}

/** Keeps the finds that have every term of `query` in their text, category, site name or number. */
export function searchFinds(
  finds: readonly Find[],
  hunts: readonly Hunt[],
  query: string,
): readonly Find[] {
  const terms = splitIntoTerms(query);
  if (terms.length === 0) return finds;

  const numberMatch = FIND_NUMBER_PATTERN.exec(terms.join(' '));
  if (numberMatch) return finds.filter((find) => find.findNumber === Number(numberMatch[1]));

  const predicates = terms.map((term) => createFindPredicate(term, hunts));
  return finds.filter((find) => predicates.every((isMatch) => isMatch(find)));
}

/** Keeps the hunts that have every term of `query` in their name or notes, or a matching find. */
export function searchHunts(
  hunts: readonly Hunt[],
  finds: readonly Find[],
  query: string,
): readonly Hunt[] {
  const terms = splitIntoTerms(query);
  if (terms.length === 0) return hunts;

  const huntIds = new Set(searchFinds(finds, hunts, query).map((find) => find.huntId));
  return hunts.filter(
    (hunt) => huntIds.has(hunt.id) || terms.every((term) => getSearchText(hunt).includes(term)),
  );
}
