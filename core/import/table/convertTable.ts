import { RECORD_LIMITS } from '../../records';
import { inferCategory, parseMaterial } from '../findTerms';
import type { SkipReason } from '../importProblem';
import { visitInChunks, type ReportProgress } from '../progress';
import type { SourceFind, SourceItems } from '../sourceItems';
import { isPlaceholder, parseFindNumber } from './cellValues';
import { getHeaderRank, normalizeHeader } from './columnFields';
import type { Table } from './readTable';
import { createRowReader, type RowReader } from './rowReader';
import type { TableFormat } from './tableFormat';

const TOTAL_PATTERN = /^(grand |sub ?)?(totals?|sum)( finds)?:?( \d+)?$/i;

function getSkipReason(cells: string[], reader: RowReader, table: Table): SkipReason | null {
  const filledCells = cells.filter(Boolean);
  if (TOTAL_PATTERN.test(filledCells[0] ?? '')) return 'totalRow';
  const isHeaderRepeat = cells.every((cell, index) => cell === (table.headers[index] ?? ''));
  const namesFind =
    reader.getText('title') || reader.getText('category') || reader.getText('position');
  return isHeaderRepeat || (filledCells.length === 1 && !namesFind) ? 'headingRow' : null;
}

function parseQuantity(cell: string): number | null {
  const quantity = Number(/^[x×]? ?(\d+)(?:[.,]0{1,2})?$/.exec(cell)?.[1]);
  return quantity >= 1 && quantity <= RECORD_LIMITS.quantity ? quantity : null;
}

function parseShortText(cell: string): string | null {
  return cell.length <= RECORD_LIMITS.nameLength ? cell : null;
}

function readFields(reader: RowReader): Omit<SourceFind['fields'], 'notes'> {
  const title = reader.getText('title');
  const categoryText = reader.getText('category');
  const category = inferCategory(categoryText) ?? inferCategory(title) ?? 'other';
  // "Buckle" says more than the category `relic` that it gives.
  if (!categoryText.toLowerCase().startsWith(category.slice(0, 5)))
    reader.unreadFields.add('category');
  return {
    ...reader.readValue('findNumber', parseFindNumber),
    ...reader.readPosition(),
    title,
    category,
    material: reader.readValue('material', parseMaterial),
    quantity: reader.readValue('quantity', parseQuantity) ?? 1,
    estAge: reader.readValue('age', parseShortText),
    detectorReading: reader.readValue('detectorReading', parseShortText),
    depthCm: reader.readMeasure('depth'),
    weightKg: reader.readMeasure('weight') || null,
  };
}

/** Every cell that no field takes is kept in the notes, under its header. */
export async function convertTable(
  table: Table,
  format: TableFormat,
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<SourceItems> {
  const items: SourceItems = { finds: [], hunts: [], sites: [], skippedItems: [], warnings: [] };
  const notePrefixes = table.headers.map((header) =>
    !header || getHeaderRank('notes', normalizeHeader(header)) !== null ? '' : `${header}: `,
  );

  function buildNotes(cells: readonly string[], { unreadFields }: RowReader): string {
    const plainNotes: string[] = [];
    const labeledNotes: string[] = [];
    cells.forEach((cell, index) => {
      const field = format.columns[index]?.field ?? 'notes';
      if (!cell || (field !== 'notes' && !unreadFields.has(field)) || isPlaceholder(cell)) return;
      if (notePrefixes[index]) labeledNotes.push(notePrefixes[index] + cell);
      else plainNotes.push(cell);
    });
    return [...plainNotes, ...labeledNotes].join('\n');
  }

  await visitInChunks(table.rows, 100, reportProgress, ({ rowNumber, cells, importKey }) => {
    const reader = createRowReader(cells, format);
    const label = { rowNumber, name: reader.getText('title') };
    const skipReason = getSkipReason(cells, reader, table);
    if (skipReason) {
      const name = cells.filter(Boolean).join(', ');
      items.skippedItems.push({ rowNumber, name, reason: skipReason });
      return;
    }
    const time = reader.readTime(nowMs);
    const fields = { ...readFields(reader), notes: buildNotes(cells, reader) };
    items.finds.push({
      importKey,
      label,
      fields,
      time,
      siteName: reader.getText('site'),
      isFlag: false,
    });

    const extraCell = cells.slice(table.expectedCellCount).find(Boolean);
    if (extraCell) items.warnings.push({ ...label, reason: 'extraCells', value: extraCell });
    items.warnings.push(...reader.warnings.map((warning) => ({ ...label, ...warning })));
  });
  return items;
}
