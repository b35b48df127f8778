import { distance } from 'fastest-levenshtein';

const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'for', 'in', 'of', 'the', 'to', 'with']);

/** A word may differ by one edit in this many characters, which covers plurals and OCR errors. */
const CHARACTERS_PER_EDIT = 4;

/** Lower-case words without accents, punctuation or stop words. */
function getTitleWords(title: string): string[] {
  const words = title
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]s\b|['’.-]/g, '')
    .split(/[\s!-/:-@[-`{-~–—·•“”]+/)
    .filter((word) => word !== '');
  // The last word is kept, because it tells "Room A" from "Room B".
  return words.filter((word, index) => !STOP_WORDS.has(word) || index === words.length - 1);
}

function isNumbered(word: string): boolean {
  return /\d/.test(word);
}

function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  const maximumEditCount = Math.floor(
    (Math.max(first.length, second.length) - 1) / CHARACTERS_PER_EDIT,
  );
  if (maximumEditCount < Math.max(1, Math.abs(first.length - second.length))) {
    return `${first}es` === second || `${second}es` === first;
  }
  return distance(first, second) <= maximumEditCount;
}

export interface TitleWords {
  words: string[];
  /** The words that contain a digit, joined. */
  numbers: string;
}

export function analyzeTitle(title: string): TitleWords {
  const words = getTitleWords(title);
  return { words, numbers: words.filter(isNumbered).join(' ') };
}

/**
 * From 0 to 1: the mean of the two titles' shares of common words. Titles with different numbers,
 * such as "Speech 1" and "Speech 2", score 0.
 */
export function getTitleSimilarity(first: TitleWords, second: TitleWords): number {
  if (first.numbers && second.numbers && first.numbers !== second.numbers) return 0;
  const commonCount = Math.min(
    first.words.filter((word) => second.words.some((other) => isSameWord(word, other))).length,
    second.words.length,
  );
  if (commonCount === 0) return 0;
  return (commonCount / first.words.length + commonCount / second.words.length) / 2;
}
