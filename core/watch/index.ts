export * from './gestureReducer';
export * from './itemPosition';
export * from './mergeDecision';
export * from './outbox';
export * from './phoneMessage';
export { getSpanDistanceMs } from './selectItemHunt';
export * from './watchMessage';
export * from './gestureResponder';
export * from './watchLink';
