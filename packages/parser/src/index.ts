export { stopOcrWorker } from './ocr/ocrWorker';
export { parseRunSheet } from './parseRunSheet';
export { RunSheetError } from './RunSheetError';
export type { RunSheetFile } from './extract/extractBlocks';
