import {
  addDays,
  buildClientDetails,
  buildItem,
  buildJob,
  COLLECTION_PATHS,
  jobSchema,
  SORT_KEY_STEP,
  type ChecklistEntry,
  type ClientDetails,
  type CrewMember,
  type FieldNote,
  type Job,
  type RunSheetItem,
  type User,
} from '@cuelight/domain';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { getDatabase } from '../backend/admin';
import { commitBatch } from './commitBatch';
import { createId } from './createId';
import { getClockInstant, SAMPLE_DATE, SAMPLE_TIME_ZONE } from './sampleTime';

export interface ItemSeed extends Partial<RunSheetItem> {
  title: string;
  /** `HH:mm` in the job's zone, `dayOffset` days after its start date. */
  start?: string;
  /** `HH:mm`. A time before `start` is on the following day. */
  end?: string;
  checklist?: string[];
  /** How many of the first `checklist` entries are done. */
  tickedCount?: number;
}

export interface JobSeed extends Partial<Job> {
  items?: ItemSeed[];
  clientDetails?: Partial<ClientDetails>;
}

export interface SeededJob {
  job: Job;
  items: RunSheetItem[];
  checklistEntries: ChecklistEntry[];
}

function buildSeededItem(
  job: Job,
  seed: ItemSeed,
  index: number,
): { item: RunSheetItem; entries: ChecklistEntry[] } {
  const { start, end, checklist = [], tickedCount = 0, ...fields } = seed;
  const startDate = addDays(job.startDate, fields.dayOffset ?? 0);
  const endDate = start && end && end < start ? addDays(startDate, 1) : startDate;
  const item = buildItem({
    id: createId(),
    jobId: job.id,
    sortKey: (index + 1) * SORT_KEY_STEP,
    originalStart: start ? getClockInstant(startDate, start, job.timeZone) : null,
    originalEnd: end ? getClockInstant(endDate, end, job.timeZone) : null,
    ...fields,
  });
  const entries = checklist.map((text, entryIndex) => ({
    id: createId(),
    itemId: item.id,
    text,
    done: entryIndex < tickedCount,
    sortKey: (entryIndex + 1) * SORT_KEY_STEP,
    deleted: false,
    updatedAt: 0,
  }));
  return { item, entries };
}

function addDocuments(
  batch: WriteBatch,
  collectionPath: string,
  documents: { id: string }[],
): void {
  const collection = getDatabase().collection(collectionPath);
  for (const document of documents) batch.set(collection.doc(document.id), document);
}

export async function seedJob(owner: Pick<User, 'id'>, seed: JobSeed = {}): Promise<SeededJob> {
  const { items: itemSeeds = [], clientDetails, startDate = SAMPLE_DATE, ...fields } = seed;
  const job = buildJob({
    id: createId(),
    ownerId: owner.id,
    title: 'Test job',
    startDate,
    endDate: startDate,
    timeZone: SAMPLE_TIME_ZONE,
    ...fields,
  });
  const seededItems = itemSeeds.map((itemSeed, index) => buildSeededItem(job, itemSeed, index));
  const items = seededItems.map(({ item }) => item);
  const checklistEntries = seededItems.flatMap(({ entries }) => entries);

  const batch = getDatabase().batch();
  addDocuments(batch, COLLECTION_PATHS.jobs(), [job]);
  addDocuments(batch, COLLECTION_PATHS.clientDetails(job.id), [buildClientDetails(clientDetails)]);
  addDocuments(batch, COLLECTION_PATHS.items(job.id), items);
  addDocuments(batch, COLLECTION_PATHS.checklistEntries(job.id), checklistEntries);
  await commitBatch(batch);
  return { job, items, checklistEntries };
}

/** Also gives the job a link if it has none, because a job has crew only while it has one. */
export async function seedCrewMember(
  job: Pick<Job, 'id'>,
  user: Pick<User, 'id' | 'displayName' | 'profession'>,
  role: CrewMember['role'] = 'crew',
): Promise<CrewMember> {
  const { id, displayName, profession } = user;
  const member = {
    id,
    jobId: job.id,
    userId: id,
    displayName,
    profession,
    role,
    joinedAt: Date.now(),
  };
  const jobReference = getDatabase().collection(COLLECTION_PATHS.jobs()).doc(job.id);
  const { shareToken } = jobSchema.parse((await jobReference.get()).data());
  const batch = getDatabase().batch();
  addDocuments(batch, COLLECTION_PATHS.crew(job.id), [member]);
  batch.update(jobReference, {
    memberIds: FieldValue.arrayUnion(id),
    shareToken: shareToken ?? createId(),
  });
  await commitBatch(batch);
  return member;
}

export async function seedNote(
  author: Pick<User, 'id'>,
  job: Pick<Job, 'id'>,
  fields: Pick<FieldNote, 'text' | 'capturedAt'> & Partial<FieldNote>,
): Promise<FieldNote> {
  const note: FieldNote = {
    id: createId(),
    jobId: job.id,
    authorId: author.id,
    shiftedWithDay: false,
    shiftMinutes: 0,
    source: 'typed',
    deleted: false,
    updatedAt: 0,
    ...fields,
  };
  await getDatabase().collection(COLLECTION_PATHS.notes(author.id)).doc(note.id).set(note);
  return note;
}
