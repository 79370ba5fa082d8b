export { computeCoverageAreaM2 } from './coverageGrid';
export type { HeatmapCell, HeatmapChunk } from './heatmapGrid';
export * from './heatmapThumbnail';
