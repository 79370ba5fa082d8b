import { formatFindNumber, formatGridReference, hasPosition, type Find } from '@furrow/core';
import Papa from 'papaparse';

import { formatFieldTime } from './fieldTime';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Unlike Papa Parse's default, this also matches multi-line text and leading whitespace. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export const CSV_LINE_BREAK = '\r\n';

export interface FindRow {
  find: Find;
  siteName: string | null;
  photoPaths: string[];
}

type Columns = Record<string, (row: FindRow) => string | number | null>;

/** Every field of `Find` needs an entry. `{}` is a field without a column of its own. */
const COLUMNS_BY_FIELD: Record<keyof Find, Columns> = {
  findNumber: {
    find_number: ({ find }) => (find.findNumberSuffix ? formatFindNumber(find) : find.findNumber),
  },
  findNumberSuffix: {},
  category: { category: ({ find }) => find.category },
  title: { title: ({ find }) => find.title },
  material: { material: ({ find }) => find.material },
  quantity: { quantity: ({ find }) => find.quantity },
  estAge: { estimated_age: ({ find }) => find.estAge },
  siteId: { site: ({ siteName }) => siteName },
  utcOffsetMinutes: {
    found_local: ({ find }) =>
      formatFieldTime(find.createdAt, find.utcOffsetMinutes, 'YYYY-MM-DD HH:mm:ss'),
  },
  createdAt: { found_utc: ({ find }) => find.createdAt },
  lat: {
    grid_reference: ({ find }) => (hasPosition(find) ? formatGridReference(find) : null),
    latitude: ({ find }) => find.lat,
  },
  lon: { longitude: ({ find }) => find.lon },
  accuracyM: { accuracy_m: ({ find }) => find.accuracyM },
  depthCm: { depth_cm: ({ find }) => find.depthCm },
  weightKg: { weight_kg: ({ find }) => find.weightKg },
  detectorReading: { target_id: ({ find }) => find.detectorReading },
  region: { region: ({ find }) => find.region },
  complianceStatus: {
    // Blank instead of "no", which would read as legal clearance.
    possibly_reportable: ({ find }) =>
      find.complianceStatus === 'possibly_reportable' ? 'yes' : null,
  },
  reportStatus: { report_status: ({ find }) => find.reportStatus },
  reportReference: { report_reference: ({ find }) => find.reportReference },
  notes: { notes: ({ find }) => find.notes },
  photoKeys: { photos: ({ photoPaths }) => photoPaths.join(' ') },
  source: { logged_on: ({ find }) => find.source },
  needsCompletion: { needs_details: ({ find }) => (find.needsCompletion ? 'yes' : null) },
  id: { find_id: ({ find }) => find.id },
  huntId: { hunt_id: ({ find }) => find.huntId },
  groupId: { group_id: ({ find }) => find.groupId },
  removedPhotoKeys: {},
  importId: {},
  importKey: {},
  updatedAt: {},
};
const COLUMNS = Object.values(COLUMNS_BY_FIELD).flatMap((columns) => Object.entries(columns));

function formatLine(values: (string | number | null)[]): string {
  return Papa.unparse([values], {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value) => typeof value === 'string',
  });
}

export function* generateFindsCsvLines(rows: Iterable<FindRow>): Generator<string> {
  yield `${BYTE_ORDER_MARK}${formatLine(COLUMNS.map(([name]) => name))}`;
  for (const row of rows) yield formatLine(COLUMNS.map(([, getValue]) => getValue(row)));
}
