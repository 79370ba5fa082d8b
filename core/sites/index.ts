export * from './findSiteAt';
export * from './mergeBoundaries';
export type { TileMap } from './searchedGround/cellTiles';
export { rasterizeTrack } from './searchedGround/mercatorGrid';
export * from './searchedGround/searchedArea';
export * from './searchedGround/searchedHunts';
export * from './searchedGround/tilePyramid';
export * from './siteIndex';
export * from './siteSummary';
