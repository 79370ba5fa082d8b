export * from './findTotals';
