export * from './api';
export * from './coverage';
export * from './geo';
export * from './permissions';
export * from './records';
export * from './track';
export * from './units';
export * from './watch';
