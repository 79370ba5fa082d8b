import type { UnitSystem } from '../../records';
import { parseDateText, type DateOrder } from '../dateText';
import { visitInChunks, type ReportProgress } from '../progress';
import type { ColumnField } from './columnFields';
import { matchColumns, sampleColumn } from './matchColumns';
import {
  findDecimalSeparator,
  findUnit,
  type ColumnUnit,
  type DecimalSeparator,
  type MeasureField,
  type UnitMultiple,
} from './measureText';
import type { Table } from './readTable';

const DECIMAL_FIELDS: ColumnField[] = ['depth', 'weight', 'latitude', 'longitude'];

export interface TableChoices {
  columnFields?: ColumnField[];
  dateOrder?: DateOrder;
  units?: Partial<Record<MeasureField, ColumnUnit>>;
}

/** How the cells of a table are read. */
export interface TableFormat {
  columns: { header: string; field: ColumnField; sampleCells: string[] }[];
  /** Null when neither the user nor the column has settled it. */
  dateOrder: DateOrder | null;
  /** The first date that depends on `dateOrder`. */
  ambiguousDate: string | null;
  /** For the cells without a unit. */
  units: Record<MeasureField, UnitMultiple>;
  decimalSeparator: DecimalSeparator | null;
  /** From a header such as "Longitude (W)", for the cells without one. */
  hemispheres: { latitude: 'S' | ''; longitude: 'W' | '' };
}

function getOnlyValue<T>(values: ReadonlySet<T>): T | null {
  return values.size === 1 ? ([...values][0] ?? null) : null;
}

/** From a header such as "Date (dd/mm/yyyy)". */
function findHeaderDateOrder(header = ''): DateOrder | null {
  if (/\bdd?\W?mm?\W?y/i.test(header)) return 'dayFirst';
  return /\bmm?\W?dd?\W?y/i.test(header) ? 'monthFirst' : null;
}

export async function resolveTableFormat(
  table: Table,
  choices: TableChoices,
  unitSystem: UnitSystem,
  reportProgress: ReportProgress,
): Promise<TableFormat> {
  const fields = choices.columnFields ?? matchColumns(table);
  const columns = fields.map((field, index) => ({
    field,
    header: table.headers[index] ?? '',
    sampleCells: sampleColumn(table, index),
  }));
  const dateIndex = fields.indexOf('date');
  const decimalIndexes = DECIMAL_FIELDS.map((field) => fields.indexOf(field));
  const dateOrders = new Set<DateOrder>();
  const separators = new Set<DecimalSeparator>();
  let ambiguousDate: string | null = null;

  await visitInChunks(table.rows, 200, reportProgress, ({ cells }) => {
    const dateCell = cells[dateIndex] ?? '';
    const dayFirstMs = parseDateText(dateCell, 'dayFirst')?.localMs;
    const monthFirstMs = parseDateText(dateCell, 'monthFirst')?.localMs;
    if (dayFirstMs !== monthFirstMs) {
      if (monthFirstMs === undefined) dateOrders.add('dayFirst');
      else if (dayFirstMs === undefined) dateOrders.add('monthFirst');
      else ambiguousDate ??= dateCell;
    }
    for (const index of decimalIndexes) {
      const separator = findDecimalSeparator(cells[index] ?? '');
      if (separator) separators.add(separator);
    }
  });
  // A program that writes decimal commas separates its cells with something else.
  if (separators.size === 0 && table.delimiter === ',') separators.add('.');

  function resolveUnit(field: MeasureField, defaultUnit: ColumnUnit): UnitMultiple {
    const chosenUnit = choices.units?.[field];
    if (chosenUnit) return { unit: chosenUnit, factor: 1 };
    const { header = '', sampleCells = [] } = columns[fields.indexOf(field)] ?? {};
    const cellUnits = sampleCells.flatMap((cell) => findUnit(cell, field)?.unit ?? []);
    // One "2 kg" among bare numbers is the exception, not the rule of its column.
    const usualUnit =
      cellUnits.length * 2 >= sampleCells.length && getOnlyValue(new Set(cellUnits));
    return findUnit(header, field) ?? { unit: usualUnit || defaultUnit, factor: 1 };
  }

  return {
    columns,
    ambiguousDate,
    dateOrder:
      choices.dateOrder ??
      getOnlyValue(dateOrders) ??
      findHeaderDateOrder(table.headers[dateIndex]),
    units: {
      depth: resolveUnit('depth', unitSystem === 'imperial' ? 'inch' : 'centimeter'),
      weight: resolveUnit('weight', 'gram'),
    },
    decimalSeparator: getOnlyValue(separators),
    hemispheres: {
      latitude: /[ (°]s(outh)?\)?$/i.test(table.headers[fields.indexOf('latitude')] ?? '')
        ? 'S'
        : '',
      longitude: /[ (°]w(est)?\)?$/i.test(table.headers[fields.indexOf('longitude')] ?? '')
        ? 'W'
        : '',
    },
  };
}
