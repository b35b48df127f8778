import { LIMITS, type Route } from '@cuelight/domain';
import type { RouteService } from './RouteService';

/** Rounds up, so that a leave time is never later than the route allows. */
export async function estimateDriveMinutes(
  service: RouteService | null,
  route: Route,
): Promise<number | null> {
  const seconds = service && (await service.getDriveSeconds(route));
  if (seconds === null) return null;
  const minutes = Math.ceil(seconds / 60);
  return minutes <= LIMITS.driveMinutes ? minutes : null;
}
