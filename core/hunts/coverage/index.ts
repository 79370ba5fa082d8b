export { computeCoverageAreaM2 } from './coverageGrid';
export {
  CELL_SIZE_M as HEATMAP_CELL_SIZE_M,
  type HeatmapCell,
  type HeatmapChunk,
} from './heatmapGrid';
export * from './heatmapThumbnail';
export { SWEEP_RADIUS_M } from './sweptCells';
