export * from './crewMessages';
export * from './crewStatus';
export * from './schedule';
export * from './scheduleChanges';
