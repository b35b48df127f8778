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
  /** The rest of the query, if it holds only the town's own areas and a postal code. Else empty. */
  qualifierWords: string[];
}

/** A run of words that could be a town's name, with the other words of its comma-separated part. */
interface Phrase {
  name: string;
  wordsBefore: string[];
  wordsAfter: string[];
}

export function getCountryName(countryCode: string): string {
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

/** The full name, `code`, the initials ("nsw") and the start ("vic"), as words joined with spaces. */
function listAreaNames(area: string, code = ''): string[] {
  const areaWords = splitWords(area);
  const name = areaWords.join(' ');
  const initials = areaWords.map((word) => word.charAt(0)).join('');
  const abbreviations = [code.toLowerCase(), initials, name.slice(0, 3)].filter((abbreviation) =>
    /^[a-z]{2,3}$/.test(abbreviation),
  );
  return name === '' ? abbreviations : [name, ...abbreviations];
}

function listRegionAndCountryNames(town: Town): string[][] {
  return [
    listAreaNames(town.region, town.regionCode),
    listAreaNames(getCountryName(town.countryCode), town.countryCode),
  ];
}

export function countNamedAreas(words: readonly string[], town: Town): number {
  const text = ` ${words.join(' ')} `;
  return listRegionAndCountryNames(town).filter((names) =>
    names.some((name) => text.includes(` ${name} `)),
  ).length;
}

function isQualifiedBy(followingWords: readonly string[], town: Town): boolean {
  const areaNames = [...listRegionAndCountryNames(town).flat(), ...splitWords(town.district)];
  const areaWords = new Set(areaNames.flatMap((name) => name.split(' ')));
  return (
    countNamedAreas(followingWords, town) > 0 &&
    followingWords.every((word) => areaWords.has(word) || /\d/.test(word))
  );
}

function isPostalCode(word: string): boolean {
  return /\d/.test(word) || (word.length <= 3 && !STREET_WORD_PATTERN.test(word));
}

/** Most words are the name of a town somewhere, so "Windsor Road" and "Villa Cimbrone" score 0. */
function matchPhrase(
  { wordsBefore, wordsAfter }: Phrase,
  laterWords: string[],
  town: Town,
): TownMatch {
  const endsPart = wordsAfter.every(isPostalCode) || countNamedAreas(wordsAfter, town) > 0;
  if (!endsPart || STREET_WORD_PATTERN.test(wordsAfter[0] ?? '')) {
    return { town, score: 0, qualifierWords: [] };
  }
  const previousWord = wordsBefore.at(-1);
  const startsPart =
    previousWord === undefined || /\d/.test(previousWord) || STREET_WORD_PATTERN.test(previousWord);
  const followingWords = [...wordsAfter, ...laterWords];
  return {
    town,
    score: Number(startsPart) + 2 * countNamedAreas(followingWords, town),
    qualifierWords: startsPart && isQualifiedBy(followingWords, town) ? followingWords : [],
  };
}

function matchPrefix(index: TownIndex, prefix: string): TownMatch[] {
  if (prefix.length < MINIMUM_PREFIX_LENGTH) return [];
  return [...index.keys()]
    .filter((name) => name.startsWith(prefix))
    .sort((first, second) => first.length - second.length)
    .flatMap((name) => index.get(name) ?? [])
    .map((town) => ({ town, score: 1, qualifierWords: [] }));
}

/** Finds the towns that an address names. Failing that, `query` is taken as an unfinished name. */
export function matchTowns(index: TownIndex, query: string): TownMatch[] {
  const parts = query.split(/[,\n]/).map(splitWords);
  const matches = parts.flatMap((words, partIndex) => {
    const laterWords = parts.slice(partIndex + 1).flat();
    return listPhrases(words).flatMap((phrase) =>
      (index.get(phrase.name) ?? [])
        .map((town) => matchPhrase(phrase, laterWords, town))
        .filter(({ score }) => score > 0),
    );
  });
  return matches.length > 0 ? matches : matchPrefix(index, parts.flat().join(' '));
}
