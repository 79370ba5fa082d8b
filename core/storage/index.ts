export * from './format2/deriveFormat2Fields';
export * from './format2/format1Records';
export { deriveSiteId, getNameKey } from './format2/generateSites';
export * from './keyValueStore';
export * from './parseJson';
