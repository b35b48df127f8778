import { DAY_MS, getUtcOffsetMs, listTimeZonesByCountry, parseCoordinates } from '@cuelight/domain';
import { findTimeZone } from './findTimeZone';
import { loadTownIndex, splitWords, type Town, type TownIndex } from './loadTownIndex';
import { countNamedAreas, getCountryName, matchTowns, type TownMatch } from './matchTowns';

const HALF_YEAR_MS = 182 * DAY_MS;
/** At the end of an address, Georgia and Jersey are usually US states, and Chad and Jordan people. */
const AMBIGUOUS_COUNTRY_CODES = ['GE', 'JE', 'TD', 'JO'];
const COUNTRY_ABBREVIATIONS: Record<string, string> = { US: 'us', GB: 'uk', NZ: 'nz', AE: 'uae' };
/** Below it, a town's name is as likely to be an ordinary word: "Home, Washington". */
const MINIMUM_KNOWN_TOWN_POPULATION = 10_000;
const POSTAL_CODE_PATTERN = /^\d{4,6}$/;

function listTownTimeZones(towns: readonly Town[]): Promise<(string | null)[]> {
  return Promise.all(towns.map(({ coordinates }) => findTimeZone(coordinates)));
}

function haveEqualOffsets(timeZones: readonly string[]): boolean {
  return [Date.now(), Date.now() + HALF_YEAR_MS].every(
    (instant) => new Set(timeZones.map((timeZone) => getUtcOffsetMs(instant, timeZone))).size === 1,
  );
}

/** As lower-case words joined with spaces. */
function listCountryNames(countryCode: string): string[] {
  const name = splitWords(getCountryName(countryCode)).join(' ');
  const abbreviation = COUNTRY_ABBREVIATIONS[countryCode];
  return abbreviation ? [name, abbreviation] : [name];
}

function findLargestTown(index: TownIndex, countryCode: string): Town | undefined {
  return [...index.values()]
    .flatMap((towns) => towns.filter((town) => town.countryCode === countryCode))
    .sort((first, second) => second.population - first.population)[0];
}

/** Returns the zone of the country that ends `address`, if the whole country has one clock. */
async function findCountryTimeZone(
  index: TownIndex,
  address: string,
  matches: readonly TownMatch[],
  homeTimeZone: string,
): Promise<string | null> {
  const name = splitWords(address.slice(address.lastIndexOf(',') + 1)).join(' ');
  const [countryCode, timeZones = []] =
    [...listTimeZonesByCountry()].find(([code]) => listCountryNames(code).includes(name)) ?? [];
  if (!countryCode || AMBIGUOUS_COUNTRY_CODES.includes(countryCode)) return null;
  if (!haveEqualOffsets(timeZones)) return null;

  // To a user in Perth, "The Lake House, Denmark" is in the town of that name.
  const hasHomeNamesake = (await listTownTimeZones(index.get(name) ?? [])).includes(homeTimeZone);
  const namesTownOfCountry = matches.some(({ town }) => town.countryCode === countryCode);
  if (hasHomeNamesake && !namesTownOfCountry) return null;

  const town = findLargestTown(index, countryCode);
  return town ? findTimeZone(town.coordinates) : null;
}

/** "WA" and "CA" name different areas in different countries, so they count only in the user's own. */
function hasUnambiguousArea({ town, qualifierWords }: TownMatch, homeTimeZone: string): boolean {
  const { region, countryCode } = town;
  if (listTimeZonesByCountry().get(countryCode)?.includes(homeTimeZone)) return true;
  const text = ` ${qualifierWords.join(' ')} `;
  const areaNames = [splitWords(region).join(' '), ...listCountryNames(countryCode)];
  return areaNames.some((name) => text.includes(` ${name} `));
}

/** A small town needs a postal code, or both its region and its country. */
function hasUnambiguousName({ town, qualifierWords }: TownMatch): boolean {
  return (
    town.population >= MINIMUM_KNOWN_TOWN_POPULATION ||
    qualifierWords.some((word) => POSTAL_CODE_PATTERN.test(word)) ||
    countNamedAreas(qualifierWords, town) === 2
  );
}

/**
 * Returns the zone of `address`, or `null` unless it is unambiguous. A town's name alone is not
 * enough, because "Home" and "Church" are towns too. The address is sent to no other server.
 */
export async function findAddressTimeZone(
  address: string,
  homeTimeZone: string,
): Promise<string | null> {
  if (address === '') return null;
  const coordinates = parseCoordinates(address);
  if (coordinates) return findTimeZone(coordinates);

  const index = await loadTownIndex();
  const matches = matchTowns(index, address);
  const qualifiedMatches = matches.filter(({ qualifierWords }) => qualifierWords.length > 0);
  const bestScore = Math.max(...qualifiedMatches.map(({ score }) => score));
  const bestMatches = qualifiedMatches.filter(({ score }) => score === bestScore);
  const isTownNamed = bestMatches.some(
    (match) => hasUnambiguousName(match) && hasUnambiguousArea(match, homeTimeZone),
  );
  if (!isTownNamed) return findCountryTimeZone(index, address, matches, homeTimeZone);

  const towns = bestMatches.map(({ town }) => town);
  const [timeZone = null, ...otherTimeZones] = new Set(await listTownTimeZones(towns));
  return otherTimeZones.length === 0 ? timeZone : null;
}
