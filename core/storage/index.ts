export * from './format2/deriveFormat2Fields';
export * from './format2/format1Records';
export * from './keyValueStore';
export * from './parseJson';
