export * from './account';
export * from './calendar';
export * from './callable';
export * from './jobs';
export * from './purchases';
export * from './sharing';
export * from './travel';
export * from './uploads';
