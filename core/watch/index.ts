export * from './gestureReducer';
export * from './outbox';
export * from './phoneMessage';
export * from './watchMessage';
