/** Control characters, line separators and the two noncharacters that XML 1.0 forbids. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\u2028\u2029\uFFFE\uFFFF]+/gu;
/** With the `u` flag, this range matches only a surrogate that is not part of a pair. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const RESERVED_FILE_NAME_PATTERN = /[\s<>:"/\\|?*%#.]+/g;
/** At 4 bytes a character, the name and its suffix stay within a file system's 255 bytes. */
const MAXIMUM_FILE_TITLE_LENGTH = 50;

/** Returns one well-formed line, which is what every editor's marker name holds. */
export function cleanText(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').replace(LONE_SURROGATE_PATTERN, '\uFFFD').trim();
}

export function buildFileStem(title: string): string {
  const characters = [...title.replace(RESERVED_FILE_NAME_PATTERN, ' ').trim()];
  return `${characters.slice(0, MAXIMUM_FILE_TITLE_LENGTH).join('')} markers`.trim();
}
