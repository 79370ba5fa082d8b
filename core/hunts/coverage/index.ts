export { computeCoverageAreaM2 } from './coverageGrid';
export type { HeatmapCell, HeatmapChunk } from './heatmapGrid';
export * from './heatmapThumbnail';
export { SWEEP_RADIUS_M } from './sweptCells';
