import { z } from 'zod';
import { requestServer } from './requestServer';
import type { RouteService } from './RouteService';

/** Too far, unconnected regions, no road nearby, an unreachable location, and no path. */
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 441, 442];

const routeResponseSchema = z.object({
  trip: z.object({ summary: z.object({ time: z.number().min(0) }) }),
});
const errorResponseSchema = z.object({ error_code: z.number() });

export function createValhallaRouteService(baseUrl: string): RouteService {
  return {
    async getDriveSeconds({ origin, destination }) {
      const response = await requestServer(baseUrl, '/route', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          locations: [origin, destination].map(({ latitude, longitude }) => ({
            lat: latitude,
            lon: longitude,
          })),
          costing: 'auto',
          directions_type: 'none',
        }),
      });
      const body: unknown = await response.json().catch(() => null);
      if (response.ok) return routeResponseSchema.parse(body).trip.summary.time;

      const errorCode = errorResponseSchema.safeParse(body).data?.error_code;
      if (errorCode !== undefined && NO_ROUTE_ERROR_CODES.includes(errorCode)) return null;
      throw new Error(`Valhalla responded with status ${response.status}, error_code ${errorCode}`);
    },
  };
}
