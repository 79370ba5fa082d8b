export * from './buildContribution';
export * from './contributionIds';
