export * from './locationFix';
