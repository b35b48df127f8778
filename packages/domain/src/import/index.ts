export * from './compareSheet';
export * from './mergeSheet';
export * from './review';
export * from './reviewDraft';
export * from './sheetDates';
export * from './sheetRows';
