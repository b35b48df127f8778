import {
  formatCoordinates,
  LIMITS,
  parseCoordinates,
  type Coordinates,
  type LocationValue,
  type Place,
} from '@cuelight/domain';

export interface LocationChoice extends LocationValue {
  timeZone: string | null;
}

export const AT_VENUE_CHOICE: LocationChoice = {
  text: '',
  coordinates: null,
  status: 'atVenue',
  timeZone: null,
};

function includesText(text: string, part: string): boolean {
  return text.toLowerCase().includes(part.trim().toLowerCase());
}

export function buildCoordinatesChoice(coordinates: Coordinates): LocationChoice {
  return { text: formatCoordinates(coordinates), coordinates, status: 'exact', timeZone: null };
}

/** A town that matched part of `query` does not replace it, because `query` has the address. */
export function buildPlaceChoice(place: Place, query: string): LocationChoice {
  const label = [place.name, place.area].filter(Boolean).join(', ');
  const text = place.isApproximate && !includesText(label, query) ? query.trim() : label;
  return {
    text,
    coordinates: place.coordinates,
    status: place.isApproximate ? 'approximate' : 'exact',
    timeZone: place.timeZone,
  };
}

function mergeText(value: LocationValue, choice: LocationChoice): string {
  if (choice.status === 'atVenue') return value.text;
  if (value.coordinates !== null || includesText(choice.text, value.text)) return choice.text;
  const [placeName = ''] = choice.text.split(',');
  const isNamed = parseCoordinates(choice.text) !== null || includesText(value.text, placeName);
  return isNamed ? value.text : `${value.text.trim()}, ${placeName}`;
}

/** A name that had no position is kept: "The barn" and the town Bowral give "The barn, Bowral". */
export function applyLocationChoice(value: LocationValue, choice: LocationChoice): LocationValue {
  const text = mergeText(value, choice).slice(0, LIMITS.addressCharacters);
  return { text, coordinates: choice.coordinates, status: choice.status };
}
