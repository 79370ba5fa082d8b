export * from './awaitWithTimeout';
export * from './durations';
export * from './mapChunks';
export * from './sortByTime';
