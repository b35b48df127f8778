export * from './phase';
export * from './scheduledItems';
export * from './timedItems';
export * from './typedTimes';
export * from './types';
