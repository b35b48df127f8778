import {
  formatCoordinates,
  LIMITS,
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
    text: text.slice(0, LIMITS.addressCharacters),
    coordinates: place.coordinates,
    status: place.isApproximate ? 'approximate' : 'exact',
    timeZone: place.timeZone,
  };
}

/** A name that had no position, such as "The barn", stays unless the choice completes it. */
export function applyLocationChoice(value: LocationValue, choice: LocationChoice): LocationValue {
  const { coordinates, status } = choice;
  const shouldKeepText =
    status === 'atVenue' || (value.coordinates === null && !includesText(choice.text, value.text));
  return { text: shouldKeepText ? value.text : choice.text, coordinates, status };
}
