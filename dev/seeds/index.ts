export * from './createId';
export * from './samplePlaces';
export * from './sampleTime';
export * from './seedJob';
export * from './seedOtherJobs';
export * from './seedUser';
export * from './seedWedding';
