import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import {
  DOCUMENTS,
  isAllowed,
  ROLES,
  UPDATED_AT,
  setUpRulesFixture,
  type Database,
} from './rulesFixture';

const { getDatabase, resetDocuments } = setUpRulesFixture();

type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

const OWNER = ['owner'];
const CREW = ['crew'];
const MEMBERS = ['owner', 'crew'];

/** The roles that each operation admits. An omitted operation admits nobody. */
const ALLOWED_ROLES: Record<string, Partial<Record<Operation, string[]>>> = {
  'users/owner': { get: OWNER, update: OWNER },
  'users/owner/notes/note': { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  'users/crew/alarmOverrides/item': { get: CREW, list: CREW, create: CREW, update: CREW },
  'users/owner/purchases/purchase': { get: OWNER, list: OWNER },
  'users/owner/uploads/upload': { get: OWNER, list: OWNER },
  'users/owner/calendarEvents/document': {},
  'users/revokedCrew/formerJobs/job': { get: ['revokedCrew'], list: ['revokedCrew'] },
  'jobs/job': { get: MEMBERS, update: OWNER },
  'jobs/job/private/clientDetails': { get: OWNER, update: OWNER },
  'jobs/job/items/item': { get: MEMBERS, list: MEMBERS, create: OWNER, update: OWNER },
  'jobs/job/checklistEntries/entry': { get: MEMBERS, list: MEMBERS, create: OWNER, update: OWNER },
  'jobs/job/crew/crew': { get: MEMBERS, list: MEMBERS },
  'jobs/job/crewSyncStates/crew': { get: MEMBERS, list: MEMBERS, create: CREW, update: CREW },
  'jobs/job/crewSyncStates/revokedCrew': { get: MEMBERS, list: MEMBERS },
  'signInCodes/code': {},
  'calendarConnections/owner': {},
  'calendarLocks/owner': {},
  'storeTransactions/transaction': {},
  'storeTransactionTombstones/transaction': {},
  'revokedShareLinks/link': {},
  'sentReminders/reminder': {},
  'rateLimits/limit': {},
};

const OPERATIONS: Record<Operation, (database: Database, path: string) => Promise<unknown>> = {
  get: (database, path) => getDoc(doc(database, path)),
  list: (database, path) => getDocs(doc(database, path).parent),
  create: (database, path) => setDoc(doc(database, path), DOCUMENTS[path]),
  update: (database, path) => updateDoc(doc(database, path), { updatedAt: UPDATED_AT + 1 }),
  delete: (database, path) => deleteDoc(doc(database, path)),
};

async function listAllowedRoles(operation: Operation, path: string): Promise<string[]> {
  const overrides = operation === 'create' ? { [path]: null } : {};
  const allowedRoles: string[] = [];
  await resetDocuments(overrides);
  for (const role of ROLES) {
    if (!(await isAllowed(OPERATIONS[operation](getDatabase(role), path)))) continue;
    allowedRoles.push(role);
    await resetDocuments(overrides);
  }
  return allowedRoles;
}

describe.each(Object.entries(ALLOWED_ROLES))('%s', (path, rolesByOperation) => {
  const cases = (Object.keys(OPERATIONS) as Operation[]).map(
    (operation) => [operation, rolesByOperation[operation] ?? []] as const,
  );
  it.each(cases)('allows %s to %j only', async (operation, expectedRoles) => {
    expect(await listAllowedRoles(operation, path)).toEqual(expectedRoles);
  });
});

describe('the jobs query', () => {
  function listJobs(role: string, memberId: string) {
    return getDocs(
      query(collection(getDatabase(role), 'jobs'), where('memberIds', 'array-contains', memberId)),
    );
  }

  it.each([
    ['owner', 1],
    ['crew', 1],
    ['revokedCrew', 0],
    ['stranger', 0],
  ])('lists the jobs of %s', async (role, jobCount) => {
    await resetDocuments();
    expect((await listJobs(role, role)).size).toBe(jobCount);
  });

  it.each(['crew', 'stranger', 'signedOut'])('denies %s the list of the owner', async (role) => {
    expect(await isAllowed(listJobs(role, 'owner'))).toBe(false);
  });
});

describe('after a deletion', () => {
  it.each(['jobs/job', 'jobs/job/items/item'])('denies the owner an update of %s', async (path) => {
    await resetDocuments({ 'jobs/job': { ...DOCUMENTS['jobs/job'], deleted: true } });
    expect(await isAllowed(OPERATIONS.update(getDatabase('owner'), path))).toBe(false);
  });

  it('denies a note to a deleted account', async () => {
    const path = 'users/owner/notes/note';
    await resetDocuments({ 'users/owner': null, [path]: null });
    expect(await isAllowed(OPERATIONS.create(getDatabase('owner'), path))).toBe(false);
  });
});

it('denies a stranger a crew document of their own', async () => {
  await resetDocuments();
  const member = { ...DOCUMENTS['jobs/job/crew/crew'], id: 'stranger', userId: 'stranger' };
  expect(
    await isAllowed(setDoc(doc(getDatabase('stranger'), 'jobs/job/crew/stranger'), member)),
  ).toBe(false);
});
