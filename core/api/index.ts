export * from './account';
export * from './auth';
export * from './errors';
export * from './limits';
export * from './media';
export * from './pushBatches';
export * from './sync';
