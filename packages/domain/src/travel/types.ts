/** The drive to one item. */
export interface TravelLeg {
  itemId: string;
  origin: 'currentLocation' | 'previousItem' | 'venue';
  /** `null` when there is neither an estimate nor a typed drive time. */
  drive: Drive | null;
}

export interface Drive {
  minutes: number;
  leaveAt: number;
  /** When the route was estimated; `null` for a typed drive time. */
  computedAt: number | null;
}
