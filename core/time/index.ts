export * from './durations';
export * from './sortByTime';
