import { coordinatesSchema, type Coordinates } from '../schemas';

const EARTH_RADIUS_METERS = 6_371_000;

/** A shorter distance is a walk. */
const SAME_LOCATION_METERS = 400;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(toRadians(second.latitude - first.latitude) / 2) ** 2 +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      Math.sin(toRadians(second.longitude - first.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** False when either position is unknown. */
export function isSameLocation(first: Coordinates | null, second: Coordinates | null): boolean {
  if (first === null || second === null) return false;
  return getDistanceMeters(first, second) <= SAME_LOCATION_METERS;
}

export function toCoordinates(
  latitude: number | null,
  longitude: number | null,
): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** "-34.4794, 150.4183". Four decimals are about 10 metres. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`;
}

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const DEGREES = String.raw`(\d{1,3}(?:\.\d+)?)\s*°?\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*)?(?:(\d{1,2}(?:\.\d+)?)\s*["″”]\s*)?`;

/** In order of precedence: a Google Maps link has both its pin (`!3d`) and its viewport (`@`). */
const DECIMAL_PATTERNS = [
  new RegExp(String.raw`^\(?${DECIMAL}°?[,;\s]+${DECIMAL}°?\)?$`),
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(
    String.raw`(?:^geo:|[?&](?:q|ll|query|coordinate|daddr|destination)=)${DECIMAL}(?:,|%2C)${DECIMAL}`,
    'i',
  ),
  new RegExp(`/@${DECIMAL},${DECIMAL}`),
];
const HEMISPHERE_PATTERN = new RegExp(String.raw`^${DEGREES}([NS])[,;\s]*${DEGREES}([EW])$`, 'i');

function toSignedDegrees([degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const magnitude = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  return /[SW]/i.test(hemisphere ?? '') ? -magnitude : magnitude;
}

function readCoordinates(text: string): Coordinates | null {
  for (const pattern of DECIMAL_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { latitude: Number(match[1]), longitude: Number(match[2]) };
  }
  const match = HEMISPHERE_PATTERN.exec(text);
  return (
    match && {
      latitude: toSignedDegrees(match.slice(1, 5)),
      longitude: toSignedDegrees(match.slice(5)),
    }
  );
}

/** Reads what a maps app copies: decimal degrees, degrees with hemispheres, or a link with either. */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = readCoordinates(text.trim().replaceAll('−', '-'));
  return coordinatesSchema.safeParse(coordinates).data ?? null;
}
