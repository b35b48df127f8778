import type { ClockService } from '../../mobile/src/services/ClockService';
import { SAMPLE_TIME_ZONE } from '../seeds/sampleTime';
import { createEmitter } from './createEmitter';

export interface FakeClock extends ClockService {
  /** The clock keeps running from `instant`. */
  setTime(instant: number): void;
  advance(durationMs: number): void;
  setTimeZone(timeZone: string): void;
  setUses24HourClock(uses24HourClock: boolean): void;
}

export function createFakeClock(): FakeClock {
  const changes = createEmitter();
  const state = { offsetMs: 0, timeZone: SAMPLE_TIME_ZONE, uses24HourClock: true };

  function updateState(fields: Partial<typeof state>): void {
    Object.assign(state, fields);
    changes.emit();
  }

  return {
    now: () => Date.now() + state.offsetMs,
    getTimeZone: () => state.timeZone,
    uses24HourClock: () => state.uses24HourClock,
    onChange: changes.subscribe,
    setTime: (instant) => updateState({ offsetMs: instant - Date.now() }),
    advance: (durationMs) => updateState({ offsetMs: state.offsetMs + durationMs }),
    setTimeZone: (timeZone) => updateState({ timeZone }),
    setUses24HourClock: (uses24HourClock) => updateState({ uses24HourClock }),
  };
}
