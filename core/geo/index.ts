export * from './boundingBox';
export * from './distance';
export * from './localProjection';
export * from './longitude';
export * from './pathLength';
export * from './overlayBounds';
export * from './polyline';
