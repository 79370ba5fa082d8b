export * from './coverage';
export * from './track';
