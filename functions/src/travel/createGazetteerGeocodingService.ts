import { getDistanceMeters, type Coordinates } from '@cuelight/domain';
import { MAXIMUM_PLACE_COUNT, type GeocodedPlace, type GeocodingService } from './GeocodingService';
import { loadTownIndex, type Town } from './loadTownIndex';
import { getCountryName, matchTowns, type TownMatch } from './matchTowns';

/** About a morning's drive. Beyond it, a town's distance says nothing about which one is meant. */
const NEARBY_METERS = 300_000;

/** Keeps the matches within one point of the best. Nearby towns come first, then the largest. */
function rankTowns(matches: TownMatch[], near: Coordinates | null): Town[] {
  const bestScore = matches.reduce((best, { score }) => Math.max(best, score), 0);
  const towns = matches
    .filter(({ score }) => score >= bestScore - 1)
    .map(({ town, score }) => {
      const distanceMeters = near ? getDistanceMeters(near, town.coordinates) : Infinity;
      return { town, score, distanceMeters: Math.min(distanceMeters, NEARBY_METERS) };
    })
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.distanceMeters - second.distanceMeters ||
        second.town.population - first.town.population,
    )
    .map(({ town }) => town);
  return [...new Set(towns)].slice(0, MAXIMUM_PLACE_COUNT);
}

function toPlace(town: Town, towns: readonly Town[]): GeocodedPlace {
  const hasNamesake = towns.some(
    (other) => other !== town && other.name === town.name && other.region === town.region,
  );
  const areaParts = [hasNamesake && town.district, town.region, getCountryName(town.countryCode)];
  return {
    name: town.name,
    area: areaParts.filter(Boolean).join(', '),
    coordinates: town.coordinates,
    isApproximate: true,
  };
}

/** Finds the town of an address in the bundled GeoNames list. */
export function createGazetteerGeocodingService(): GeocodingService {
  return {
    async searchPlaces(query, near) {
      const towns = rankTowns(matchTowns(await loadTownIndex(), query), near);
      return towns.map((town) => toPlace(town, towns));
    },
  };
}
