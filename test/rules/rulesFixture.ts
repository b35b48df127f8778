import { readFileSync } from 'node:fs';
import {
  buildClientDetails,
  buildItem,
  buildJob,
  buildUser,
  type CrewMember,
  type CrewSyncState,
  type User,
} from '@cuelight/domain';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type FirestoreError } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { createId } from '../../dev/seeds/createId';

export type Database = ReturnType<RulesTestContext['firestore']>;

export const UPDATED_AT = 1000;

export const ROLES = ['owner', 'crew', 'revokedCrew', 'stranger', 'signedOut'];

const buildSyncState = (id: string): CrewSyncState => ({
  id,
  tickedEntryIds: [],
  scheduleHash: '',
  syncedAt: 0,
  updatedAt: UPDATED_AT,
});
const buildCrewMember = (id: string): CrewMember => ({
  id,
  jobId: 'job',
  userId: id,
  displayName: '',
  profession: '',
  role: 'crew',
  joinedAt: 0,
});
const buildAccount = (id: string): User =>
  buildUser({ id, purchaseAccountToken: 'token', createdAt: 0, updatedAt: UPDATED_AT });

/** The user ids are the role names. */
export const DOCUMENTS: Record<string, object> = {
  'users/owner': buildAccount('owner'),
  'users/crew': buildAccount('crew'),
  'users/owner/notes/note': {
    id: 'note',
    jobId: 'job',
    authorId: 'owner',
    text: 'Vows',
    capturedAt: 5,
    shiftedWithDay: false,
    shiftMinutes: 0,
    source: 'typed',
    deleted: false,
    updatedAt: UPDATED_AT,
  },
  'users/crew/alarmOverrides/item': {
    id: 'item',
    jobId: 'job',
    leadMin: 5,
    isOff: false,
    updatedAt: UPDATED_AT,
  },
  'users/owner/purchases/purchase': { id: 'purchase' },
  'users/owner/uploads/upload': { id: 'upload' },
  'users/owner/calendarEvents/document': { id: 'document' },
  'users/revokedCrew/formerJobs/job': { id: 'job' },
  'jobs/job': buildJob({
    id: 'job',
    ownerId: 'owner',
    memberIds: ['owner', 'crew'],
    title: 'Wedding',
    startDate: '2027-03-13',
    endDate: '2027-03-13',
    timeZone: 'Australia/Sydney',
    shareToken: 'token',
    updatedAt: UPDATED_AT,
  }),
  'jobs/job/private/clientDetails': buildClientDetails({ updatedAt: UPDATED_AT }),
  'jobs/job/items/item': buildItem({
    id: 'item',
    jobId: 'job',
    title: 'Ceremony',
    sortKey: 1,
    updatedAt: UPDATED_AT,
  }),
  'jobs/job/checklistEntries/entry': {
    id: 'entry',
    itemId: 'item',
    text: 'Rings',
    done: false,
    sortKey: 1,
    deleted: false,
    updatedAt: UPDATED_AT,
  },
  'jobs/job/crew/crew': buildCrewMember('crew'),
  'jobs/job/crewSyncStates/crew': buildSyncState('crew'),
  'jobs/job/crewSyncStates/revokedCrew': buildSyncState('revokedCrew'),
  'signInCodes/code': { id: 'code' },
  'calendarConnections/owner': {},
  'calendarLocks/owner': {},
  'storeTransactions/transaction': {},
  'storeTransactionTombstones/transaction': {},
  'revokedShareLinks/link': {},
  'sentReminders/reminder': {},
  'rateLimits/limit': { id: 'limit' },
};

/** Loads the rules into a project of this test file's own. */
export function setUpRulesFixture() {
  let environment: RulesTestEnvironment;
  const databasesByRole = new Map<string, Database>();

  beforeAll(async () => {
    // The SDK logs every denied write, and denials are what these tests provoke.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${createId().toLowerCase()}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  function createContext(role: string): RulesTestContext {
    return role === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(role);
  }

  return {
    getDatabase(role: string): Database {
      const database = databasesByRole.get(role) ?? createContext(role).firestore();
      databasesByRole.set(role, database);
      return database;
    },

    /** Restores `DOCUMENTS`. `overrides` replaces documents by path, and `null` deletes one. */
    resetDocuments(overrides: Record<string, object | null> = {}): Promise<void> {
      return environment.withSecurityRulesDisabled(async (context) => {
        const database = context.firestore();
        const batch = writeBatch(database);
        for (const [path, data] of Object.entries({ ...DOCUMENTS, ...overrides })) {
          if (data) batch.set(doc(database, path), data);
          else batch.delete(doc(database, path));
        }
        await batch.commit();
      });
    },
  };
}

export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return false;
    throw error;
  }
}
