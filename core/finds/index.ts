export * from './findNumber';
export * from './findTotals';
