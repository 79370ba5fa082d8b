export * from './flagNumber';
export * from './openFlags';
