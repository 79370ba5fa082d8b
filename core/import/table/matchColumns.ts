import { parseAngleText } from '../../units';
import { DATE_ORDERS, parseDateText } from '../dateText';
import { parseFindNumber, parsePositionCell } from './cellValues';
import {
  allowsSeveralColumns,
  COLUMN_FIELDS,
  getHeaderRank,
  isAnglePart,
  normalizeHeader,
  type ColumnField,
} from './columnFields';
import type { Table } from './readTable';

const SAMPLE_CELL_COUNT = 30;
/** Excludes phone numbers and pairs of measurements, which also parse as positions. */
const PRECISE_POSITION_PATTERN = /^[a-z]{2}.*\d{3}.*\d{3}|[.,]\d{4}|°/i;

type CellTest = (cell: string) => boolean;

const isDate: CellTest = (cell) =>
  !/^\d{4}$/.test(cell) && DATE_ORDERS.some((order) => parseDateText(cell, order));
const isPosition: CellTest = (cell) => parsePositionCell(cell) !== null;
const isWords: CellTest = (cell) => /[a-zà-ÿ]{3}/i.test(cell);

/** These headers name several fields: "Date" can be a coin's year, and "Location" a farm. */
const GENERIC_HEADERS = new Set(
  'find findid ref reference date day when time found x y location where findspot'.split(' '),
);
const CELL_TESTS: Partial<Record<ColumnField, CellTest>> = {
  findNumber: (cell) => parseFindNumber(cell)?.findNumberSuffix === null,
  date: isDate,
  latitude: (cell) => parseAngleText(cell, 'lat') !== null,
  longitude: (cell) => parseAngleText(cell, 'lon') !== null,
  position: isPosition,
  title: isWords,
  site: isWords,
};

/** For a field that no known header gave, as in "Approx. depth dug". */
const KEYWORD_PATTERNS: [ColumnField, RegExp][] = [
  ['date', /^(?!.*(report|return|sold|update|from|todate)).*(dat(e|um|o)|found)/],
  ['latitude', /latitude|lat$|breddegrad/],
  ['longitude', /longitude|l(on|ong|ng)$|længdegrad/],
  ['easting', /easting/],
  ['northing', /northing/],
  ['position', /grid|ngr|gps|coord|findspot|location|position/],
  ['depth', /depth|deep/],
  ['weight', /weight/],
  ['site', /site|field|farm|location/],
  ['title', /item|object|description|what|name/],
];

interface Candidate {
  headerKey: string;
  cells: string[];
  field?: ColumnField;
}

export function sampleColumn({ rows }: Table, columnIndex: number): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell && sample.push(cell) === SAMPLE_CELL_COUNT) break;
  }
  return sample;
}

function matchByHeader(candidates: readonly Candidate[], field: ColumnField): void {
  const cellTest = CELL_TESTS[field];
  const matches = candidates
    .flatMap((candidate) => {
      const rank = candidate.field ? null : getHeaderRank(field, candidate.headerKey);
      const needsTest = cellTest && GENERIC_HEADERS.has(candidate.headerKey);
      if (rank === null || (needsTest && !candidate.cells.some(cellTest))) return [];
      return { candidate, rank, isEmpty: candidate.cells.length === 0 };
    })
    .sort(
      (first, second) => Number(first.isEmpty) - Number(second.isEmpty) || first.rank - second.rank,
    );
  const isTextField = field === 'notes' || field === 'ignored';
  for (const [index, { candidate }] of matches.entries()) {
    if (index === 0 || isTextField || isAnglePart(field, candidate.headerKey))
      candidate.field = field;
  }
}

function matchRemaining(
  candidates: readonly Candidate[],
  field: ColumnField,
  isMatch: (candidate: Candidate) => boolean,
): void {
  if (candidates.some((candidate) => candidate.field === field)) return;
  const match = candidates.find(
    (candidate) => !candidate.field && candidate.cells.length > 0 && isMatch(candidate),
  );
  if (match) match.field = field;
}

/** The default field of each column. A column that matches nothing goes to the notes. */
export function matchColumns(table: Table): ColumnField[] {
  const candidates: Candidate[] = table.headers.map((header, index) => ({
    headerKey: normalizeHeader(header),
    cells: sampleColumn(table, index),
  }));
  // Only the export's own sheet has columns that a user would not miss.
  const isFurrowSheet = table.headers.includes('found_utc');
  for (const field of COLUMN_FIELDS) {
    if (field !== 'ignored' || isFurrowSheet) matchByHeader(candidates, field);
  }
  for (const [field, pattern] of KEYWORD_PATTERNS) {
    matchRemaining(
      candidates,
      field,
      ({ headerKey, cells }) => pattern.test(headerKey) && cells.some(CELL_TESTS[field] ?? Boolean),
    );
  }
  matchRemaining(
    candidates,
    'date',
    ({ headerKey, cells }) => !headerKey && cells.every((cell) => /\D/.test(cell) && isDate(cell)),
  );
  matchRemaining(candidates, 'position', ({ cells }) =>
    cells.every((cell) => isPosition(cell) && PRECISE_POSITION_PATTERN.test(cell)),
  );
  matchRemaining(candidates, 'title', ({ cells }) => cells.every(isWords));
  return candidates.map(({ field }) => field ?? 'notes');
}

/** The column that had `field` goes to the notes, unless the field can have several. */
export function reassignColumn(
  fields: readonly ColumnField[],
  columnIndex: number,
  field: ColumnField,
): ColumnField[] {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !allowsSeveralColumns(field) ? 'notes' : currentField;
  });
}
