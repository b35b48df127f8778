import type { Route } from '@cuelight/domain';

export interface RouteService {
  /** Resolves to `null` when no road connects the two positions. Rejects when the lookup fails. */
  getDriveSeconds(route: Route): Promise<number | null>;
}
