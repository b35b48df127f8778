import type { Unsubscribe } from './Unsubscribe';

export interface ClockService {
  /** Epoch milliseconds on the phone's clock. */
  now(): number;
  /** Always a zone for which `isTimeZone` is true. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  /** Reports that the time, the zone or the hour format may have been changed. */
  onChange(listener: () => void): Unsubscribe;
}
