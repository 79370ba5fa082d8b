export * from './buildContribution';
