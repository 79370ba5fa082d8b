export * from './findNumber';
export * from './findNumberSuffix';
export * from './findTotals';
