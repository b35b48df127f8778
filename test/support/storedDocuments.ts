import { COLLECTION_PATHS, type Job, type RunSheetItem, type User } from '@cuelight/domain';
import { getDatabase } from '../../dev/backend/admin';

export async function readCollection<Document>(path: string): Promise<Document[]> {
  const { docs } = await getDatabase().collection(path).get();
  return docs.map((snapshot) => snapshot.data() as Document);
}

export async function readStoredUser(uid: string): Promise<User> {
  return (await getDatabase().collection(COLLECTION_PATHS.users()).doc(uid).get()).data() as User;
}

export async function readStoredJob(jobId: string): Promise<Job> {
  return (await getDatabase().collection(COLLECTION_PATHS.jobs()).doc(jobId).get()).data() as Job;
}

export async function readOwnedJobs(uid: string): Promise<Job[]> {
  const query = getDatabase().collection(COLLECTION_PATHS.jobs()).where('ownerId', '==', uid);
  return (await query.get()).docs.map((snapshot) => snapshot.data() as Job);
}

/** The items that are not deleted, in `sortKey` order. */
export async function readStoredItems(jobId: string): Promise<RunSheetItem[]> {
  const items = await readCollection<RunSheetItem>(COLLECTION_PATHS.items(jobId));
  return items
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => first.sortKey - second.sortKey);
}
