export * from './elapsedTime';
export * from './gridReference';
export * from './measures';
export * from './parseDecimal';
export * from './parsePositionText';
