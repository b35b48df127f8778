import { addDays, countMovedDays, type Job } from '@cuelight/domain';
import { clampEndDate, type EventDetails } from './calendarEvents';

function mergeDates(job: Job, base: EventDetails, event: EventDetails): Partial<Job> {
  const haveDatesChanged = event.startDate !== base.startDate || event.endDate !== base.endDate;
  if (!haveDatesChanged || job.startDate !== base.startDate) return {};
  // An end date that the user edited moves with the event.
  const endDate =
    job.endDate === base.endDate
      ? event.endDate
      : addDays(job.endDate, countMovedDays(base, event));
  return { startDate: event.startDate, endDate: clampEndDate(event.startDate, endDate) };
}

/** Returns the fields that changed from `base` to `event` and that the user has not edited. */
export function mergeEvent(job: Job, base: EventDetails, event: EventDetails): Partial<Job> {
  const fields = mergeDates(job, base, event);
  if (event.title !== base.title && job.title === base.title) fields.title = event.title;
  if (
    event.timeZone !== null &&
    event.timeZone !== job.timeZone &&
    job.timeZone === base.timeZone
  ) {
    fields.timeZone = event.timeZone;
  }
  if (event.venueAddress !== base.venueAddress && job.venueAddress === base.venueAddress) {
    // The former venue's position would give wrong drive times.
    return {
      ...fields,
      venueAddress: event.venueAddress,
      venueLat: null,
      venueLng: null,
      isVenueApproximate: false,
    };
  }
  return fields;
}
