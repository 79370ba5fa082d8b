import Papa from 'papaparse';

import { assertWithinLimit, ImportError } from '../importError';
import { createKeyDeriver } from '../importKey';
import { scaleProgress, visitInChunks, type ReportProgress } from '../progress';
import { COLUMN_FIELDS, getHeaderRank, normalizeHeader } from './columnFields';
import { isUnitName } from './measureText';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 20;
const CHUNK_LENGTH = 64_000;
const NUMERIC_CELL_PATTERN = /^-?\d[\d.,/: -]*$/;

export interface TableRow {
  /** As in a spreadsheet: from 1, counting blank rows. */
  rowNumber: number;
  cells: string[];
  importKey: string;
}

export interface Table {
  delimiter: string;
  /** One per column. Blank for a column without a header. */
  headers: string[];
  /** The width of the header row, which a row with an unquoted delimiter exceeds. */
  expectedCellCount: number;
  rows: TableRow[];
}

interface Layout {
  delimiter: string;
  /** Among the rows that are not blank. -1 when there is no header. */
  headerIndex: number;
  score: number;
}

function countKnownHeaders(cells: readonly string[]): number {
  const headerKeys = [...new Set(cells.map(normalizeHeader))];
  return headerKeys.filter((key) =>
    COLUMN_FIELDS.some((field) => getHeaderRank(field, key) !== null),
  ).length;
}

/** The header is the row with the most known headers, or else the first full row of text. */
function findLayout(sample: string, delimiter: string): Layout {
  const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' })
    .data.slice(0, SAMPLE_ROW_COUNT)
    .map((cells) => cells.map((cell) => cell.trim()).filter(Boolean));
  const isTextRow = (cells: string[]): boolean =>
    !cells.some((cell) => NUMERIC_CELL_PATTERN.test(cell));
  const splitRowShare = rows.filter((cells) => cells.length > 1).length / (rows.length + 1);
  const counts = rows.map((cells) => {
    const count = countKnownHeaders(cells);
    const isTitleRow = cells.length === 1 && splitRowShare >= 0.5;
    return count === 1 && (isTitleRow || !isTextRow(cells)) ? 0 : count;
  });
  const knownCount = Math.max(0, ...counts);
  const score = knownCount + splitRowShare;
  if (knownCount > 0) return { delimiter, headerIndex: counts.indexOf(knownCount), score };

  const maxWidth = Math.max(...rows.map((cells) => cells.length));
  const fullRowIndex = rows.findIndex((cells) => cells.length > maxWidth / 2);
  return { delimiter, headerIndex: isTextRow(rows[fullRowIndex] ?? []) ? fullRowIndex : -1, score };
}

/** A second header row, with "cm" under "Depth". */
function isUnitRow(cells: readonly string[]): boolean {
  return cells.some(isUnitName) && !cells.some((cell) => /\d/.test(cell));
}

/** Spreadsheets and the export put an apostrophe before text that looks like a formula. */
function cleanCell(cell: string): string {
  return cell.trim().replace(/^'(?=\s*[=+\-@])/, '');
}

function parseRows(
  text: string,
  delimiter: string,
  reportProgress: ReportProgress,
): Promise<Omit<TableRow, 'importKey'>[]> {
  const rows: Omit<TableRow, 'importKey'>[] = [];
  let rowNumber = 0;

  async function addRows({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // An error past `data` is in the incomplete row that the next chunk parses again.
    const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    if (errorIndex !== undefined) {
      const errorRowNumber = rowNumber + errorIndex + 1;
      throw new ImportError(
        'invalidQuote',
        `Unmatched quote in row ${errorRowNumber}`,
        errorRowNumber,
      );
    }
    for (const cells of data.map((rawCells) => rawCells.map(cleanCell))) {
      rowNumber += 1;
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    }
    assertWithinLimit('itemCount', rows.length - SAMPLE_ROW_COUNT);
    await reportProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        addRows(results).then(parser.resume, reject);
      },
      complete: () => resolve(rows),
    });
  });
}

export async function readTable(text: string, reportProgress: ReportProgress): Promise<Table> {
  // Papa Parse expects one kind of line ending, and no space before an opening quote.
  const cleanText = text.replace(/\r\n?/g, '\n').replace(/(^|[\n\t;,]) +(?="[^"])/g, '$1');
  const { delimiter, headerIndex, score } = DELIMITERS.map((candidate) =>
    findLayout(cleanText.slice(0, SAMPLE_LENGTH), candidate),
  ).reduce((best, layout) => (layout.score > best.score ? layout : best));
  if (score === 0)
    throw new ImportError('unsupported', 'The text has no columns and no known header');

  const allRows = await parseRows(cleanText, delimiter, scaleProgress(reportProgress, 0, 0.3));
  const nextCells = allRows[headerIndex + 1]?.cells ?? [];
  const unitCells = headerIndex >= 0 && isUnitRow(nextCells) ? nextCells : null;
  const dataRows = allRows.slice(headerIndex + (unitCells ? 2 : 1));
  assertWithinLimit('itemCount', dataRows.length);
  const headerCells = allRows[headerIndex]?.cells;
  let columnCount = (headerCells?.findLastIndex(Boolean) ?? 0) + 1;
  const rows: TableRow[] = [];
  const deriveKey = createKeyDeriver();
  await visitInChunks(dataRows, 50, scaleProgress(reportProgress, 0.3, 1), (row) => {
    columnCount = Math.max(columnCount, row.cells.findLastIndex(Boolean) + 1);
    assertWithinLimit('columnCount', columnCount);
    rows.push({ ...row, importKey: deriveKey('row', ...row.cells.filter(Boolean)) });
  });

  const headers = Array.from({ length: columnCount }, (_, index) =>
    [headerCells?.[index], unitCells?.[index]?.replace(/^[^([].*/, '($&)')]
      .filter(Boolean)
      .join(' '),
  );
  return { delimiter, headers, expectedCellCount: headerCells?.length ?? columnCount, rows };
}
