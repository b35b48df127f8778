export * from './jobCharge';
export * from './jobDetails';
export * from './jobSchedule';
export * from './searchTimeZones';
