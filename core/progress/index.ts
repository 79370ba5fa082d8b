export * from './achievements';
export * from './countedHunts';
export * from './findRates';
export * from './localCalendar';
export * from './monthlyTotals';
export * from './progressTotals';
export * from './weeklyStreak';
