export { areValuesEqual } from './compareValues';
export {
  backdateFields,
  BASE_TIME_NAME,
  expandFieldTimes,
  getUnitTimeMs,
  OLDEST_TIMESTAMP,
  setUnitTimes,
} from './fieldTimes';
export * from './mergeRecords';
export * from './recordEdits';
