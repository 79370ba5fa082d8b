export * from './computeAchievements';
export * from './definitions';
export * from './increments';
