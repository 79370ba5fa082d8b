export * from './coverage';
export * from './erasedRanges';
export * from './huntDuration';
export * from './huntSpan';
export * from './mergeTracks';
export * from './track';
