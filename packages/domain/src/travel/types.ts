import { z } from 'zod';
import { coordinatesSchema, countSchema, instantSchema, type Coordinates } from '../schemas';

export interface TravelDestination {
  name: string;
  coordinates: Coordinates | null;
  /** True when `coordinates` are those of the town, not of the address. */
  isApproximate: boolean;
}

/** A drive that the run sheet implies, before the phone's position and estimates are applied. */
export interface PlannedLeg {
  itemId: string;
  itemTitle: string;
  startsAt: number;
  destination: TravelDestination;
  /** The previous item's position, or the venue's for the first item. */
  plannedOrigin: Coordinates | null;
  /** `null` for the first item. */
  previousStartsAt: number | null;
  /** True for the first item, and for the first after a night's break. */
  isFirstOfDay: boolean;
  isAlarmOff: boolean;
  typedMinutes: number | null;
}

/** The drive to one item. */
export interface TravelLeg extends Pick<
  PlannedLeg,
  'itemId' | 'itemTitle' | 'startsAt' | 'destination'
> {
  origin: 'currentLocation' | 'previousItem' | 'venue';
  /** `null` when there is neither an estimate nor a typed drive time. */
  drive: Drive | null;
}

export interface Drive {
  minutes: number;
  leaveAt: number;
  /** When the route was estimated; `null` for a typed drive time. */
  computedAt: number | null;
  dayLabel: 'day before' | 'next day' | null;
}

export const routeSchema = z.object({ origin: coordinatesSchema, destination: coordinatesSchema });
export type Route = z.infer<typeof routeSchema>;

const routeEstimateSchema = routeSchema.extend({ minutes: countSchema, computedAt: instantSchema });
export type RouteEstimate = z.infer<typeof routeEstimateSchema>;

/** It holds the user's position, so it is stored on the phone only. */
export const travelStateSchema = z.object({
  position: z.object({ coordinates: coordinatesSchema, recordedAt: instantSchema }).nullable(),
  /** Estimates from the phone's position, by item id. */
  liveEstimates: z.record(z.string(), routeEstimateSchema),
  /** Estimates from each leg's `plannedOrigin`, by item id. */
  plannedEstimates: z.record(z.string(), routeEstimateSchema),
  /** The drive times that a crew member typed, by item id. The owner's are on the items. */
  crewTypedMinutes: z.record(z.string(), countSchema),
});
export type TravelState = z.infer<typeof travelStateSchema>;

export const EMPTY_TRAVEL_STATE: TravelState = {
  position: null,
  liveEstimates: {},
  plannedEstimates: {},
  crewTypedMinutes: {},
};
