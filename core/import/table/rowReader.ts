import { RECORD_LIMITS } from '../../records';
import { MS_PER_DAY } from '../../time';
import { roundToDigits, type ParsedPosition } from '../../units';
import { parseDateText } from '../dateText';
import type { WarningReason } from '../importProblem';
import type { SourceTime } from '../sourceItems';
import { isPlaceholder, parseAngleCells, parseGridCells, parsePositionCell } from './cellValues';
import type { ColumnField } from './columnFields';
import { parseMeasureText, type MeasureField } from './measureText';
import type { TableFormat } from './tableFormat';

const POSITION_FIELDS = [
  'latitude',
  'longitude',
  'position',
  'gridSquare',
  'easting',
  'northing',
] as const;
const MEASURE_LIMITS = {
  depth: { maxValue: RECORD_LIMITS.depthCm, fractionDigits: 3 },
  weight: { maxValue: RECORD_LIMITS.weightKg, fractionDigits: 7 },
};

/** Reads the values of one row, and tracks the cells that they do not fully represent. */
export interface RowReader {
  /** Their cells belong in the notes. */
  unreadFields: Set<ColumnField>;
  warnings: { reason: WarningReason; value: string }[];
  getText(field: ColumnField): string;
  readValue<T>(field: ColumnField, parseCell: (cell: string) => T | null): T | null;
  readTime(nowMs: number): SourceTime | null;
  readPosition(): ParsedPosition | null;
  readMeasure(field: MeasureField): number | null;
}

export function createRowReader(cells: readonly string[], format: TableFormat): RowReader {
  const unreadFields = new Set<ColumnField>();
  const warnings: RowReader['warnings'] = [];
  const texts: Partial<Record<ColumnField, string>> = {};
  format.columns.forEach(({ field }, index) => {
    const cell = cells[index];
    if (!cell || (field !== 'title' && isPlaceholder(cell))) return;
    texts[field] = texts[field] ? `${texts[field]} ${cell}` : cell;
  });

  function getText(field: ColumnField): string {
    return texts[field] ?? '';
  }

  function getAngleText(field: 'latitude' | 'longitude'): string {
    return /[nsew]/i.test(getText(field))
      ? getText(field)
      : getText(field) + format.hemispheres[field];
  }

  function addWarning(reason: WarningReason, fields: readonly ColumnField[]): void {
    const value = fields.map(getText).filter(Boolean).join(' ');
    for (const field of fields) unreadFields.add(field);
    if (value) warnings.push({ reason, value });
  }

  return {
    unreadFields,
    warnings,
    getText,

    readValue(field, parseCell) {
      const value = getText(field) ? parseCell(getText(field)) : null;
      if (value === null) unreadFields.add(field);
      return value;
    },

    readTime(nowMs) {
      const dateTime =
        getText('time') && parseDateText(`${getText('date')} ${getText('time')}`, format.dateOrder);
      if (!dateTime) unreadFields.add('time');
      const date = dateTime || parseDateText(getText('date'), format.dateOrder);
      if (!date || date.localMs > nowMs + MS_PER_DAY) {
        const needsOrder = !date && !format.dateOrder && parseDateText(getText('date'), 'dayFirst');
        if (needsOrder) unreadFields.add('date');
        else addWarning('unreadableDate', ['date']);
        return null;
      }
      if (date.isPartial) addWarning('partialDate', ['date']);
      // Programs write a date without a time as midnight.
      const isMidnight = date.localMs % MS_PER_DAY === 0;
      return isMidnight ? { ...date, hasTimeOfDay: false, utcOffsetMinutes: null } : date;
    },

    readPosition() {
      const position =
        parseAngleCells(getAngleText('latitude'), getAngleText('longitude')) ??
        parsePositionCell(getText('position')) ??
        parseGridCells(getText('gridSquare'), getText('easting'), getText('northing'));
      if (!position) addWarning('unreadablePosition', POSITION_FIELDS);
      return position?.lat === 0 && position.lon === 0 ? null : position;
    },

    readMeasure(field) {
      if (!getText(field)) return null;
      const { maxValue, fractionDigits } = MEASURE_LIMITS[field];
      const result = parseMeasureText(
        getText(field),
        field,
        format.units[field],
        format.decimalSeparator,
      );
      if (result.status === 'valid' && result.value <= maxValue) {
        return roundToDigits(result.value, fractionDigits);
      }
      addWarning(result.status === 'ambiguous' ? 'ambiguousNumber' : 'unreadableNumber', [field]);
      return null;
    },
  };
}
