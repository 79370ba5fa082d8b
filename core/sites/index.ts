export * from './findSiteAt';
export * from './mergeBoundaries';
export * from './siteIndex';
