export * from './addMissingFields';
export { areValuesEqual } from './compareValues';
export {
  backdateFields,
  BASE_TIME_NAME,
  getUnitTimeMs,
  OLDEST_TIMESTAMP,
  setUnitTimes,
} from './fieldTimes';
export * from './mergeIncomingRecord';
export * from './mergeRecords';
export { getMergeUnit } from './mergeUnits';
export * from './recordEdits';
