export * from './coordinates';
export * from './listRouteLookups';
export * from './locations';
export * from './planLegs';
export * from './resolveLegs';
export * from './types';
