import type { ExportPlan } from './exportPlan';

const EXPORT_FORMAT_VERSION = 2;

function getSeparator(items: readonly unknown[], index: number): string {
  return index < items.length - 1 ? ',' : '';
}

/** `{ formatVersion, exportedAt, records, mediaPaths }`, with one record or path per line. */
export function* generateRecordsJsonLines(
  { exportedAt, recordsByEntity }: ExportPlan,
  mediaPaths: Record<string, string>,
): Generator<string> {
  yield '{';
  yield `  "formatVersion": ${EXPORT_FORMAT_VERSION},`;
  yield `  "exportedAt": ${JSON.stringify(exportedAt)},`;

  yield '  "records": {';
  const entityEntries = Object.entries(recordsByEntity);
  for (const [entityIndex, [entity, records]] of entityEntries.entries()) {
    yield `    ${JSON.stringify(entity)}: [`;
    for (const [index, record] of records.entries()) {
      yield `      ${JSON.stringify(record)}${getSeparator(records, index)}`;
    }
    yield `    ]${getSeparator(entityEntries, entityIndex)}`;
  }
  yield '  },';

  yield '  "mediaPaths": {';
  const pathEntries = Object.entries(mediaPaths);
  for (const [index, [key, path]] of pathEntries.entries()) {
    yield `    ${JSON.stringify(key)}: ${JSON.stringify(path)}${getSeparator(pathEntries, index)}`;
  }
  yield '  }';
  yield '}';
}
