import { z } from 'zod';
import { LIMITS } from '../limits';
import { coordinatesSchema, countSchema } from '../schemas';
import { routeSchema } from '../travel/types';
import { defineCallable } from './callable';

export const ROUTES_PER_REQUEST = 20;

export const estimateRoutesCallable = defineCallable({
  name: 'estimateRoutes',
  request: z.object({ routes: z.array(routeSchema).min(1).max(ROUTES_PER_REQUEST) }),
  /** One entry per route. `null`: no road, a drive of over a day, or no routing server. */
  response: z.object({ driveMinutes: z.array(countSchema.nullable()) }),
  timeoutMs: 20_000,
});

export const placeSchema = z.object({
  name: z.string(),
  /** The rest of the address, such as "Bowral, New South Wales, Australia". Can be empty. */
  area: z.string(),
  coordinates: coordinatesSchema,
  /** True when `coordinates` are those of a town or region, not of an address. */
  isApproximate: z.boolean(),
  timeZone: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

/** A `query` that is a pair of coordinates returns that one place, with its zone. */
export const searchPlacesCallable = defineCallable({
  name: 'searchPlaces',
  request: z.object({
    query: z.string().trim().min(1).max(LIMITS.addressCharacters),
    near: coordinatesSchema.nullable(),
  }),
  response: z.object({ places: z.array(placeSchema) }),
  timeoutMs: 20_000,
});
