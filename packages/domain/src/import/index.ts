export * from './compareSheet';
export * from './mergeSheet';
export * from './review';
export * from './reviewDraft';
export * from './rowForm';
export * from './sheetDates';
export * from './sheetRows';
export * from './shiftAddedItems';
