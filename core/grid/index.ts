export * from './groundGrid';
