export * from './coverage';
export * from './huntDuration';
export * from './huntSpan';
export * from './track';
