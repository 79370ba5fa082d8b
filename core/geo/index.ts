export * from './boundingBox';
export * from './coordinates';
export * from './distance';
export * from './localProjection';
export * from './longitude';
export * from './overlayBounds';
export * from './pathLength';
export * from './polyline';
