export * from './keyValueStore';
export * from './parseJson';
