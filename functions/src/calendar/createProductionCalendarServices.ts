import type { CalendarServices } from './CalendarServices';

export function createProductionCalendarServices(): CalendarServices {
  return {};
}
