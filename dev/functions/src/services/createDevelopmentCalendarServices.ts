import type { CalendarServices } from '../../../../functions/src/calendar/CalendarServices';

export function createDevelopmentCalendarServices(): CalendarServices {
  return {};
}
