import { splitWords, type Town, type TownIndex } from './loadTownIndex';

const MAXIMUM_NAME_WORD_COUNT = 5;
const MINIMUM_PREFIX_LENGTH = 4;
const STREET_WORD_PATTERN =
  /^(st|street|rd|road|ave|avenue|dr|drive|ln|lane|hwy|highway|parade|way|place|terrace|square)$/;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export interface TownMatch {
  town: Town;
  /** How much of the query supports the match. At least 1. */
  score: number;
}

/** A run of words that could be a town's name, with the other words of its comma-separated part. */
interface Phrase {
  name: string;
  wordsBefore: string[];
  wordsAfter: string[];
}

export function getCountryName({ countryCode }: Town): string {
  return countryNames.of(countryCode) ?? countryCode;
}

function listPhrases(words: string[]): Phrase[] {
  return words.flatMap((_word, start) =>
    words.slice(start, start + MAXIMUM_NAME_WORD_COUNT).map((_lastWord, offset) => ({
      name: words.slice(start, start + offset + 1).join(' '),
      wordsBefore: words.slice(0, start),
      wordsAfter: words.slice(start + offset + 1),
    })),
  );
}

/** True if `words` name `area` in full, by `code`, by its initials ("nsw") or its start ("vic"). */
function namesArea(words: readonly string[], area: string, code: string): boolean {
  const areaWords = splitWords(area);
  const name = areaWords.join(' ');
  const initials = areaWords.map((word) => word.charAt(0)).join('');
  const abbreviations = [code.toLowerCase(), initials, name.slice(0, 3)].filter((abbreviation) =>
    /^[a-z]{2,3}$/.test(abbreviation),
  );
  const isNamedInFull = name !== '' && ` ${words.join(' ')} `.includes(` ${name} `);
  return isNamedInFull || words.some((word) => abbreviations.includes(word));
}

function countNamedAreas(words: readonly string[], town: Town): number {
  return (
    Number(namesArea(words, town.region, town.regionCode)) +
    Number(namesArea(words, getCountryName(town), town.countryCode))
  );
}

function isPostalCode(word: string): boolean {
  return /\d/.test(word) || (word.length <= 3 && !STREET_WORD_PATTERN.test(word));
}

/** Most words are the name of a town somewhere, so 0 rejects "Windsor Road" and "Villa Cimbrone". */
function scorePhrase(
  { wordsBefore, wordsAfter }: Phrase,
  laterWords: string[],
  town: Town,
): number {
  const endsPart = wordsAfter.every(isPostalCode) || countNamedAreas(wordsAfter, town) > 0;
  if (!endsPart || STREET_WORD_PATTERN.test(wordsAfter[0] ?? '')) return 0;
  const previousWord = wordsBefore.at(-1);
  const startsPart =
    previousWord === undefined || /\d/.test(previousWord) || STREET_WORD_PATTERN.test(previousWord);
  return Number(startsPart) + 2 * countNamedAreas([...wordsAfter, ...laterWords], town);
}

function matchPrefix(index: TownIndex, prefix: string): TownMatch[] {
  if (prefix.length < MINIMUM_PREFIX_LENGTH) return [];
  return [...index.keys()]
    .filter((name) => name.startsWith(prefix))
    .sort((first, second) => first.length - second.length)
    .flatMap((name) => index.get(name) ?? [])
    .map((town) => ({ town, score: 1 }));
}

/** Finds the towns that an address names. Failing that, `query` is taken as an unfinished name. */
export function matchTowns(index: TownIndex, query: string): TownMatch[] {
  const parts = query.split(/[,\n]/).map(splitWords);
  const matches = parts.flatMap((words, partIndex) => {
    const laterWords = parts.slice(partIndex + 1).flat();
    return listPhrases(words).flatMap((phrase) =>
      (index.get(phrase.name) ?? [])
        .map((town) => ({ town, score: scorePhrase(phrase, laterWords, town) }))
        .filter(({ score }) => score > 0),
    );
  });
  return matches.length > 0 ? matches : matchPrefix(index, parts.flat().join(' '));
}
