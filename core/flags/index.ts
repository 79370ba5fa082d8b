export * from './flagNumber';
