export * from './boundingBox';
export * from './distance';
export * from './localProjection';
export * from './longitude';
export { decodeSimplifiedTrack } from './polyline';
