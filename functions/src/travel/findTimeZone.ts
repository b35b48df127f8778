import { isTimeZone, type Coordinates } from '@cuelight/domain';

export async function findTimeZone({ latitude, longitude }: Coordinates): Promise<string | null> {
  // The default data merges zones with equal clocks, and would call Amsterdam's "Europe/Brussels".
  const { find } = await import('geo-tz/all');
  // At sea the result is a nominal `Etc/GMT` zone, which no venue uses.
  return (
    find(latitude, longitude).find((name) => !name.startsWith('Etc/') && isTimeZone(name)) ?? null
  );
}
