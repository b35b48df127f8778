export * from './jobShift';
