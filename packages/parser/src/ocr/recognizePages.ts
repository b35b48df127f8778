import type { TextRun } from '../layout/types';
import { RunSheetError } from '../RunSheetError';
import type { GrayImage } from './GrayImage';

export async function recognizePages(
  loaders: (() => Promise<GrayImage>)[],
  { allowsBlankPages }: { allowsBlankPages: boolean },
): Promise<TextRun[][]> {
  if (loaders.length > 0 && !allowsBlankPages) throw new RunSheetError('unreadable');
  return [];
}
