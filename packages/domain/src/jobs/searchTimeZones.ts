import { formatTimeZoneCity, listTimeZones } from '../time';

/** Excludes `Etc/GMT+10`, whose sign is inverted, and legacy aliases such as `US/Pacific`. */
const LISTED_ZONE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

/** Returns the zones whose name contains `query`. Cities that begin with it come first. */
export function searchTimeZones(query: string): string[] {
  const text = query.trim().toLowerCase();
  const matches = listTimeZones().filter(
    (name) =>
      LISTED_ZONE_PATTERN.test(name) && name.replaceAll('_', ' ').toLowerCase().includes(text),
  );
  const cityMatches = matches.filter((name) =>
    formatTimeZoneCity(name).toLowerCase().startsWith(text),
  );
  return [...new Set([...cityMatches, ...matches])];
}
