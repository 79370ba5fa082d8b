export * from './achievements';
export * from './localCalendar';
export * from './monthlyTotals';
export * from './progressTotals';
export * from './weeklyStreak';
