import {
  addDays,
  buildJobDetails,
  CLIENT_DETAILS_ID,
  countDaysBetween,
  countMovedDays,
  createJobCallable,
  deleteJobCallable,
  moveInstantToSchedule,
  moveItemsToSchedule,
  rebaseDayOffsets,
  type ClientDetails,
  type JobDetails,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { buildUpdatePatch, type Patch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';
import { waitForListeners } from '../waitForListeners';

/** The fields of a group are valid only together, so a change to one writes all of them. */
const FIELD_GROUPS: (keyof JobDetails)[][] = [
  ['title'],
  ['startDate', 'endDate'],
  ['timeZone'],
  ['venueAddress', 'venueLat', 'venueLng', 'isVenueApproximate'],
  ['isWedding'],
  ['clientName'],
  ['clientContactNote'],
];

export type ClientDetailsFields = Partial<Omit<ClientDetails, 'id' | 'updatedAt'>>;

export function getJobDetails({ job, clientDetails }: JobData): JobDetails {
  const { title, startDate, endDate, timeZone, isWedding } = job;
  const { venueAddress, venueLat, venueLng, isVenueApproximate } = job;
  return buildJobDetails({
    title,
    startDate,
    endDate,
    timeZone,
    isWedding,
    venueAddress,
    venueLat,
    venueLng,
    isVenueApproximate,
    clientName: clientDetails?.clientName ?? '',
    clientContactNote: clientDetails?.clientContactNote ?? '',
  });
}

export function getChangedDetails(initial: JobDetails, edited: JobDetails): Partial<JobDetails> {
  const changedNames = FIELD_GROUPS.filter((names) =>
    names.some((name) => initial[name] !== edited[name]),
  ).flat();
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}

/** One atomic write. A job that moves, or changes zone, takes its items and client reminder along. */
export function updateJob(
  session: SessionContext,
  { job, items, clientDetails }: JobData,
  { clientName, clientContactNote, ...jobFields }: Partial<JobDetails>,
): Promise<void> {
  const editedJob = { ...job, ...jobFields };
  const startDate = addDays(job.startDate, countMovedDays(job, editedJob));
  const schedule = { startDate, timeZone: editedJob.timeZone };
  const patches: Patch[] = [
    ...moveItemsToSchedule(items, job, schedule),
    ...rebaseDayOffsets(items, countDaysBetween(editedJob.startDate, startDate)),
  ].map(({ id, ...fields }) => buildUpdatePatch('items', job.id, id, fields));
  if (Object.keys(jobFields).length > 0) {
    const isDateChosen = job.hasPlaceholderDate && jobFields.startDate !== undefined;
    const fields = isDateChosen ? { ...jobFields, hasPlaceholderDate: false } : jobFields;
    patches.push(buildUpdatePatch('jobs', job.id, job.id, fields));
  }

  const clientFields: ClientDetailsFields = {};
  if (clientName !== undefined) clientFields.clientName = clientName;
  if (clientContactNote !== undefined) clientFields.clientContactNote = clientContactNote;
  const reminderAt = clientDetails?.clientReminderAt ?? null;
  const movedReminderAt = reminderAt && moveInstantToSchedule(reminderAt, job, schedule);
  if (movedReminderAt !== reminderAt) clientFields.clientReminderAt = movedReminderAt;
  if (Object.keys(clientFields).length > 0) {
    patches.push(buildUpdatePatch('clientDetails', job.id, CLIENT_DETAILS_ID, clientFields));
  }
  return session.write(`Your change to “${job.title}”`, patches);
}

export function updateClientDetails(
  session: SessionContext,
  { job }: JobData,
  fields: ClientDetailsFields,
): Promise<void> {
  return session.write(`Your change to “${job.title}”`, [
    buildUpdatePatch('clientDetails', job.id, CLIENT_DETAILS_ID, fields),
  ]);
}

/** Resolves once the job is on this phone. Rejects with a `RequestError`. */
export async function createJob(
  session: SessionContext,
  jobId: string,
  details: JobDetails,
): Promise<void> {
  await session.callFunction(createJobCallable, { jobId, details });
  const closeJob = session.openJob(jobId);
  await waitForListeners(session, ({ jobs }) =>
    Boolean(jobs[jobId]?.isLoaded && jobs[jobId].clientDetails),
  );
  closeJob();

  // An earlier attempt whose response was lost has created the job with the details of that time.
  const jobData = session.account.getState().jobs[jobId];
  if (jobData)
    await updateJob(session, jobData, getChangedDetails(getJobDetails(jobData), details));
}

/** Rejects with a `RequestError`. */
export async function deleteJob(session: SessionContext, jobId: string): Promise<void> {
  // An edit that reached the server after the deletion would be reported as refused.
  await session.waitUntilWritesSent();
  await session.callFunction(deleteJobCallable, { jobId });
  await waitForListeners(session, ({ jobs }) => !jobs[jobId]);
}
