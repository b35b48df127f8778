import { LIMITS } from '@cuelight/domain';
import { RunSheetError } from '../RunSheetError';
import { getSum } from '../statistics';

/** Throws when `texts`, the whole content of a document, are blank or over the limit. */
export function checkTextLength(texts: string[]): void {
  if (getSum(texts.map((text) => text.length)) > LIMITS.textCharacters) {
    throw new RunSheetError('tooManyCharacters');
  }
  if (texts.every((text) => text.trim() === '')) throw new RunSheetError('empty');
}
