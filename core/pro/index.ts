export * from './proAccess';
