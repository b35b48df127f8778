import type { TimeFormat } from '@cuelight/domain';
import { useMemo } from 'react';
import { useDevice } from './useRuntime';

/** `timeZone` defaults to the phone's. */
export function useTimeFormat(timeZone?: string): TimeFormat {
  const zone = useDevice((state) => timeZone ?? state.timeZone);
  const uses24HourClock = useDevice((state) => state.uses24HourClock);
  return useMemo(() => ({ timeZone: zone, uses24HourClock }), [zone, uses24HourClock]);
}
