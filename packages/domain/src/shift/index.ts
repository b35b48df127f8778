export * from './jobShift';
export * from './shiftPreview';
export * from './shiftScope';
export * from './shiftWarnings';
