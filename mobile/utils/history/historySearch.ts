import { getSiteIndex, type Find, type Flag, type Hunt, type Site } from '@furrow/core';

import { getSearchEntry, type SearchEntry } from './searchEntries';
import { buildSearchText, parseSearchTerms, type SearchTerm } from './searchText';

/** "No. 214", "no 12b" or "#214". */
const FIND_NUMBER_PATTERN = /^(?:no\.?|#)\s*(\d+)([a-z]*)$/;

type IdSet = ReadonlySet<string | null>;

/** A term, with the hunts and sites that contain it. */
interface ResolvedTerm extends SearchTerm {
  siteIds: IdSet;
  huntIdsByName: IdSet;
  huntIdsByAnyField: IdSet;
}

function isInEntry(term: SearchTerm, { text, numbers }: SearchEntry): boolean {
  return term.isInText(text) || numbers.includes(term.word);
}

function collectIds<T extends { id: string }>(
  records: readonly T[],
  isMatch: (record: T) => boolean,
): IdSet {
  return new Set(records.filter(isMatch).map(({ id }) => id));
}

function resolveTerms(
  query: string,
  hunts: readonly Hunt[],
  sites: readonly Site[],
): ResolvedTerm[] {
  const { resolveSite } = getSiteIndex(sites);
  return parseSearchTerms(query).map((term) => {
    const siteIds = collectIds(sites, (site) =>
      isInEntry(term, getSearchEntry(resolveSite(site.id) ?? site)),
    );
    return {
      ...term,
      siteIds,
      huntIdsByName: collectIds(hunts, ({ siteName }) =>
        term.isInText(buildSearchText([siteName])),
      ),
      huntIdsByAnyField: collectIds(
        hunts,
        (hunt) => siteIds.has(hunt.siteId) || isInEntry(term, getSearchEntry(hunt)),
      ),
    };
  });
}

/** A hunt's notes and a day of the month narrow a search, but cannot match a find by themselves. */
function isMatchingFind(find: Find, terms: readonly ResolvedTerm[]): boolean {
  const entry = getSearchEntry(find);
  const isDirectMatch = (term: ResolvedTerm): boolean =>
    term.huntIdsByName.has(find.huntId) || term.siteIds.has(find.siteId) || isInEntry(term, entry);
  const isNarrowingMatch = (term: ResolvedTerm): boolean =>
    term.huntIdsByAnyField.has(find.huntId) || term.word === entry.dayOfMonth;
  return (
    terms.every((term) => isNarrowingMatch(term) || isDirectMatch(term)) &&
    terms.some(isDirectMatch)
  );
}

/** Keeps the finds in which every term of `query` starts a word, in any of their fields. */
export function searchFinds(
  finds: readonly Find[],
  hunts: readonly Hunt[],
  query: string,
  sites: readonly Site[] = [],
): readonly Find[] {
  if (query.trim() === '') return finds;

  const [, digits, suffix] = FIND_NUMBER_PATTERN.exec(query.trim().toLowerCase()) ?? [];
  if (digits) {
    return finds.filter(
      (find) => find.findNumber === Number(digits) && (!suffix || find.findNumberSuffix === suffix),
    );
  }
  const terms = resolveTerms(query, hunts, sites);
  return finds.filter((find) => isMatchingFind(find, terms));
}

/** Keeps the hunts that have every term of `query`, alone or together with one find or flag. */
export function searchHunts(
  hunts: readonly Hunt[],
  finds: readonly Find[],
  query: string,
  { flags = [], sites = [] }: { flags?: readonly Flag[]; sites?: readonly Site[] } = {},
): readonly Hunt[] {
  if (query.trim() === '') return hunts;

  const terms = resolveTerms(query, hunts, sites);
  if (terms.length === 0) return [];

  const matchingFlags = flags.filter((flag) =>
    terms.every(
      (term) => term.huntIdsByAnyField.has(flag.huntId) || isInEntry(term, getSearchEntry(flag)),
    ),
  );
  const matchingItems = [...searchFinds(finds, hunts, query, sites), ...matchingFlags];
  const huntIds = new Set(matchingItems.map(({ huntId }) => huntId));
  return hunts.filter(
    (hunt) =>
      huntIds.has(hunt.id) ||
      terms.every(
        (term) =>
          term.huntIdsByAnyField.has(hunt.id) || term.word === getSearchEntry(hunt).dayOfMonth,
      ),
  );
}
