import {
  COLLECTION_PATHS,
  getLocalDate,
  getNextResetAt,
  userSchema,
  type User,
} from '@cuelight/domain';
import { getDatabase } from '../backend/admin';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { SAMPLE_TIME_ZONE } from './sampleTime';
import { seedOtherJobs } from './seedOtherJobs';
import { seedUser } from './seedUser';
import { seedWeddingJob, WEDDING_CREW_FIELDS, WEDDING_OWNER_FIELDS } from './seedWedding';

const WEDDING_ID_PREFIX = 'sample-wedding-';

async function ensureLogin({ id, email }: TestLogin, fields: Partial<User>): Promise<User> {
  const snapshot = await getDatabase().collection(COLLECTION_PATHS.users()).doc(id).get();
  return snapshot.exists ? userSchema.parse(snapshot.data()) : seedUser({ ...fields, id, email });
}

/** Replaces a sample wedding of an earlier day with one on `date`, and leaves other jobs alone. */
async function ensureWedding(owner: User, crewMember: User, date: string): Promise<void> {
  const database = getDatabase();
  const jobs = await database
    .collection(COLLECTION_PATHS.jobs())
    .where('ownerId', '==', owner.id)
    .get();
  const weddingId = WEDDING_ID_PREFIX + date;
  if (jobs.docs.some(({ id }) => id === weddingId)) return;

  for (const job of jobs.docs.filter(({ id }) => id.startsWith(WEDDING_ID_PREFIX))) {
    await database.recursiveDelete(job.ref);
  }
  await seedWeddingJob(owner, crewMember, date, weddingId);
  if (jobs.empty) await seedOtherJobs(owner, date);
}

/** Creates whichever test logins are missing, so that changes made through them survive a restart. */
export async function seedTestLogins(now = Date.now()): Promise<void> {
  const period = { periodAnchorAt: now, periodResetAt: getNextResetAt(now, now) };
  const [owner, crewMember] = await Promise.all([
    ensureLogin(TEST_LOGINS.wedding, { ...WEDDING_OWNER_FIELDS, ...period }),
    ensureLogin(TEST_LOGINS.crew, WEDDING_CREW_FIELDS),
    ensureLogin(TEST_LOGINS.new, {}),
    ensureLogin(TEST_LOGINS.solo, { displayName: 'Sam Whitlock', planTier: 'solo', ...period }),
  ]);
  await ensureWedding(owner, crewMember, getLocalDate(now, SAMPLE_TIME_ZONE));
}
