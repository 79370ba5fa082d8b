export * from './matchRule';
export * from './readAgeText';
export * from './reportDeadline';
export * from './treasure';
