import { formatGridReference, hasPosition, type Find } from '@furrow/core';
import Papa from 'papaparse';

import { formatFieldTime } from './fieldTime';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Unlike Papa Parse's default, this also matches multi-line text and leading whitespace. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export interface FindRow {
  find: Find;
  siteName: string | null;
  photoPaths: string[];
}

const COLUMNS: Record<string, (row: FindRow) => string | number | null> = {
  find_number: ({ find }) => find.findNumber,
  category: ({ find }) => find.category,
  title: ({ find }) => find.title,
  estimated_age: ({ find }) => find.estAge,
  site: ({ siteName }) => siteName,
  found_local: ({ find }) =>
    formatFieldTime(find.createdAt, find.utcOffsetMinutes, 'YYYY-MM-DD HH:mm:ss'),
  found_utc: ({ find }) => find.createdAt,
  grid_reference: ({ find }) => (hasPosition(find) ? formatGridReference(find) : null),
  latitude: ({ find }) => find.lat,
  longitude: ({ find }) => find.lon,
  accuracy_m: ({ find }) => find.accuracyM,
  depth_cm: ({ find }) => find.depthCm,
  weight_kg: ({ find }) => find.weightKg,
  // Blank instead of "no", which would read as legal clearance.
  possibly_reportable: ({ find }) =>
    find.complianceStatus === 'possibly_reportable' ? 'yes' : null,
  notes: ({ find }) => find.notes,
  photos: ({ photoPaths }) => photoPaths.join(' '),
  logged_on: ({ find }) => find.source,
  find_id: ({ find }) => find.id,
  hunt_id: ({ find }) => find.huntId,
};

export function formatFindsCsv(rows: readonly FindRow[]): string {
  const data = rows.map((row) => Object.values(COLUMNS).map((getValue) => getValue(row)));
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    { escapeFormulae: FORMULA_PATTERN, quotes: (value) => typeof value === 'string' },
  );
  return `${BYTE_ORDER_MARK}${csv}`;
}
