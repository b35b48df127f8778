export { stopOcrWorker } from './ocr/ocrWorker';
export { parseRunSheet } from './parseRunSheet';
export { RunSheetError, type RunSheetErrorReason } from './RunSheetError';
export type { RunSheetFile } from './extract/extractBlocks';
