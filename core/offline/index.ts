export * from './offlineArea';
export * from './offlineLimits';
export * from './tilePacks';
