export * from './matchRule';
export * from './readAgeText';
