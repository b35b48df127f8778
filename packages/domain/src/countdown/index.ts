export * from './deriveCountdownSegments';
export * from './types';
