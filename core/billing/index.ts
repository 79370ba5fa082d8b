export * from './proAccess';
export * from './proProducts';
