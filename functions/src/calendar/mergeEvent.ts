import { addDays, countDaysBetween, countMovedDays, type Job } from '@cuelight/domain';
import { clampEndDate, type EventDetails } from './calendarEvents';

/** A timed event that no longer overlaps its former hours has moved, whichever dates it spans. */
export function countMovedEventDays(base: EventDetails, event: EventDetails): number {
  const isDisjoint =
    base.times &&
    event.times &&
    (event.times.endsAt <= base.times.startsAt || base.times.endsAt <= event.times.startsAt);
  return isDisjoint
    ? countDaysBetween(base.startDate, event.startDate)
    : countMovedDays(base, event);
}

function mergeDates(job: Job, base: EventDetails, event: EventDetails): Partial<Job> {
  const haveDatesChanged = event.startDate !== base.startDate || event.endDate !== base.endDate;
  if (!haveDatesChanged || job.startDate !== base.startDate) return {};
  // An end date that the user edited moves with the event.
  const endDate =
    job.endDate === base.endDate
      ? event.endDate
      : addDays(job.endDate, countMovedEventDays(base, event));
  return { startDate: event.startDate, endDate: clampEndDate(event.startDate, endDate) };
}

/**
 * Returns the fields that changed from `base` to `event` and that the user has not edited.
 * `venueTimeZone` is the zone of the event's address. It applies only together with that address.
 */
export function mergeEvent(
  job: Job,
  base: EventDetails,
  event: EventDetails,
  venueTimeZone: string | null,
): Partial<Job> {
  const fields = mergeDates(job, base, event);
  if (event.title !== base.title && job.title === base.title) fields.title = event.title;

  const isVenueReplaced =
    event.venueAddress !== base.venueAddress && job.venueAddress === base.venueAddress;
  const timeZone = event.timeZone ?? (isVenueReplaced ? venueTimeZone : null);
  if (timeZone !== null && timeZone !== job.timeZone && job.timeZone === base.timeZone) {
    fields.timeZone = timeZone;
  }
  if (!isVenueReplaced) return fields;
  // The former venue's position would give wrong drive times.
  return {
    ...fields,
    venueAddress: event.venueAddress,
    venueLat: null,
    venueLng: null,
    isVenueApproximate: false,
  };
}
