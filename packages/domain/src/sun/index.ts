export * from './eveningSunTimes';
export * from './sunEvents';
