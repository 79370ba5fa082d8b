export * from './boundary';
export * from './boundaryDrawing';
export * from './boundaryPlan';
export * from './interiorPosition';
export * from './localDate';
export * from './permissionStatus';
export * from './positionCheck';
export * from './requestProblems';
