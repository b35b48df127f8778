import { hasDigit } from '../language/phrases';
const MISREAD_M = /r?n/i;
const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  Q: '0',
  I: '1',
  l: '1',
  i: '1',
  '|': '1',
  ']': '1',
  Z: '2',
  S: '5',
  s: '5',
  T: '7',
  B: '8',
  g: '9',
};
const DIGIT = String.raw`[\dOoQIli|\]ZSsTBg]`;
const MISREAD_TIME = new RegExp(
  String.raw`^(?<hour>${DIGIT}{1,2})(?:(?<separator>[:.,;]{1,2})(?<minute>${DIGIT}{2})(?<suffix>[ap]\.?(?:m|rn|n)\.?)?|(?<hourSuffix>[ap]m))$`,
  'i',
);
const LOOKALIKE_HOUR = /^[Il|]{1,2}O?[ap]m$|^[SB]pm$/;

function replaceLookalikes(text: string): string {
  return [...text].map((character) => DIGITS_BY_LOOKALIKE[character] ?? character).join('');
}

/** Corrects the usual OCR confusions in a word that has the shape of a time: `l2:3Opm`. */
export function repairTime(word: string): string {
  const {
    hour,
    separator = '',
    minute = '',
    suffix = '',
    hourSuffix = '',
  } = MISREAD_TIME.exec(word)?.groups ?? {};
  if (!hour || !(hasDigit(word) || (LOOKALIKE_HOUR.test(word) && word !== 'Spam'))) return word;
  const punctuation = separator === '.' || separator === '' ? separator : ':';
  return (
    replaceLookalikes(hour) +
    punctuation +
    replaceLookalikes(minute) +
    suffix.replace(MISREAD_M, 'm') +
    hourSuffix
  );
}
