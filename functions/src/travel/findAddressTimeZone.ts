import { DAY_MS, getUtcOffsetMs, listTimeZonesByCountry, parseCoordinates } from '@cuelight/domain';
import { findTimeZone } from './findTimeZone';
import { loadTownIndex, splitWords, type Town, type TownIndex } from './loadTownIndex';
import { getCountryName, matchTowns, type TownMatch } from './matchTowns';

const HALF_YEAR_MS = 182 * DAY_MS;
/** At the end of an address, "Georgia" is usually the US state. */
const AMBIGUOUS_COUNTRY_CODES = ['GE'];

function listTownTimeZones(towns: readonly Town[]): Promise<(string | null)[]> {
  return Promise.all(towns.map(({ coordinates }) => findTimeZone(coordinates)));
}

function haveEqualOffsets(timeZones: readonly string[]): boolean {
  return [Date.now(), Date.now() + HALF_YEAR_MS].every(
    (instant) => new Set(timeZones.map((timeZone) => getUtcOffsetMs(instant, timeZone))).size === 1,
  );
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
    [...listTimeZonesByCountry()].find(
      ([code]) => splitWords(getCountryName(code)).join(' ') === name,
    ) ?? [];
  if (!countryCode || AMBIGUOUS_COUNTRY_CODES.includes(countryCode)) return null;
  if (!haveEqualOffsets(timeZones)) return null;

  // To a user in Perth, "The Lake House, Denmark" is in the town of that name.
  const hasHomeNamesake = (await listTownTimeZones(index.get(name) ?? [])).includes(homeTimeZone);
  const namesTownOfCountry = matches.some(({ town }) => town.countryCode === countryCode);
  if (hasHomeNamesake && !namesTownOfCountry) return null;

  const town = findLargestTown(index, countryCode);
  return town ? findTimeZone(town.coordinates) : null;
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
  const qualifiedMatches = matches.filter(({ isQualified }) => isQualified);
  if (qualifiedMatches.length === 0)
    return findCountryTimeZone(index, address, matches, homeTimeZone);

  const bestScore = Math.max(...qualifiedMatches.map(({ score }) => score));
  const towns = qualifiedMatches.filter(({ score }) => score === bestScore).map(({ town }) => town);
  const [timeZone = null, ...otherTimeZones] = new Set(await listTownTimeZones(towns));
  return otherTimeZones.length === 0 ? timeZone : null;
}
