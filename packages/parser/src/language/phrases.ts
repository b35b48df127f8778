const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const REAL_WORD = /\p{L}{2}|\p{L}&\p{L}|\p{Lo}/u;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const HYPHEN = /[\u2010-\u2012\u2212]/g;
const EMPHASIS = /\*+(?=\S)|(?<=\S)\*+|(?<![\p{L}\d])_+|_+(?![\p{L}\d])|`/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Co}]|\ufe0f|\u200d|\u20e3/gu;
const LEADING_PUNCTUATION = /^(?:\(\s*\)|\[\s*\]|[\s\-–—:;,.|·•●○◦▪■□◆◇*>=→›»~_/)\]…\ufffd])+/;
const TRAILING_PUNCTUATION = /(?<![\s\-–—:;,.|·•●○◦▪■*=→_/([…@])[\s\-–—:;,.|·•●○◦▪■*=→_/([…@]+$/;
const PREPOSITION_AT_END = / (?:at|by|until|from|to|around|before|after|and|for|than)$/;
export const IN_BRACKETS = /^[([]([^()[\]]*)[)\]]$/;
const BULLET =
  /^(?:[-–—•●○◦▪■□◆◇‣⁃*+>→↳✓✔☐·]|\p{Co}|o(?=\s)|\(?\d{1,3}[.)](?=\s)|\d{1,3}-(?=\t)|(?:[a-z]|[IVX]{2,5})[.)](?=\s)|[IVX][.)](?=\s+\d)|\[[ x]?\])/u;

/** Unifies the spellings of a character, such as ligatures, full-width digits and fixed spaces. */
export function normalizeCharacters(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE, '').replace(HYPHEN, '-');
}

export function removeEmphasis(text: string): string {
  return text.replace(EMPHASIS, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Removes the emoji, and the separators that remain at the ends once other fields are cut out. */
export function trimDecoration(text: string): string {
  return collapseWhitespace(text.replace(EMOJI, ' '))
    .replace(IN_BRACKETS, '$1')
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '');
}

/** Returns the list marker that `text` starts with, or an empty string. */
export function getBullet(text: string): string {
  return BULLET.exec(text)?.[0] ?? '';
}

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

export function hasWord(text: string): boolean {
  return REAL_WORD.test(text);
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

/** True for a line of prose that stops before the time that it is about to give. */
export function endsMidSentence(text: string): boolean {
  return PREPOSITION_AT_END.test(text) && countWords(text) > 4;
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}
