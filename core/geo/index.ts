export * from './boundingBox';
export * from './distance';
export * from './localProjection';
export { decodeSimplifiedTrack } from './polyline';
