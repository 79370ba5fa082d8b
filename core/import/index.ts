// Imported as `@furrow/core/import`, so that the watch app does not bundle the file parsers.
export type { ZipArchive } from './archive/openZip';
export type { ByteSource } from './byteSource';
export { DATE_ORDERS, parseDateText } from './dateText';
export * from './decodeText';
export * from './geo/readGeoDocument';
export { IMPORT_LIMITS, ImportError } from './importError';
export type { ImportProblem, ItemLabel } from './importProblem';
export * from './plan/importPlan';
export { isImportedPhotoKey } from './plan/planExport';
export * from './plan/planImport';
export * from './progress';
export * from './readImportFile';
export type { ColumnField } from './table/columnFields';
export { reassignColumn } from './table/matchColumns';
export { COLUMN_UNITS } from './table/measureText';
export type { TableFormat } from './table/tableFormat';
export * from './tracks/buildTrackEntries';
export { completeTimes } from './tracks/completeTimes';
