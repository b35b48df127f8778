import { formatDate, getLocalDate, type DateStyle } from '@cuelight/domain';
import { useDevice } from '../../hooks/useRuntime';

/** Formats the date of an instant in the phone's zone. */
export function useDateFormatter(style: DateStyle): (instant: number) => string {
  const timeZone = useDevice((state) => state.timeZone);
  return (instant) => formatDate(getLocalDate(instant, timeZone), style);
}
