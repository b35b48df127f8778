import { addDays, HOUR_MS, LIMITS, titleSchema } from '@cuelight/domain';
import { deleteField, doc, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { DOCUMENTS, isAllowed, UPDATED_AT, setUpRulesFixture } from './rulesFixture';

const { getDatabase, resetDocuments } = setUpRulesFixture();
beforeEach(() => resetDocuments());

const ITEM_PATH = 'jobs/job/items/item';

function updateDocument(path: string, fields: object): Promise<boolean> {
  const role = path.includes('/crew') ? 'crew' : 'owner';
  return isAllowed(
    updateDoc(doc(getDatabase(role), path), { updatedAt: UPDATED_AT + 1, ...fields }),
  );
}

const buildTextCase = (limit: number) => ({
  valid: 'x'.repeat(limit),
  invalid: ['x'.repeat(limit + 1), 7],
});
const buildTitleCase = () => ({
  valid: 'x'.repeat(LIMITS.titleCharacters),
  invalid: ['x'.repeat(LIMITS.titleCharacters + 1), ''],
});
const buildIntegerCase = (minimum: number, maximum: number) => ({
  valid: maximum,
  invalid: [maximum + 1, minimum - 1, 0.5],
});
const buildItemShifts = (itemCount: number) =>
  Object.fromEntries(Array.from({ length: itemCount }, (_, index) => [`item${index}`, 25]));
const BOOLEAN_CASE = { valid: true, invalid: ['true'] };
const INSTANT_CASE = { valid: 1_800_000_000_000, invalid: [-1, '2027-03-13'] };
const SHIFT_CASE = buildIntegerCase(-LIMITS.shiftMinutes, LIMITS.shiftMinutes);
const LEAD_CASE = buildIntegerCase(0, LIMITS.alarmLeadMinutes);

/** Every field that a client can change, with a value at its limit and values beyond it. */
const EDITABLE_FIELDS: Record<string, Record<string, { valid: unknown; invalid: unknown[] }>> = {
  'users/owner': {
    displayName: buildTextCase(LIMITS.nameCharacters),
    profession: buildTextCase(LIMITS.nameCharacters),
    defaultLeadMin: LEAD_CASE,
    alarmStyle: { valid: 'vibrate', invalid: ['loud'] },
    isReminderMailEnabled: BOOLEAN_CASE,
  },
  'users/owner/notes/note': {
    text: buildTextCase(LIMITS.notesCharacters),
    shiftedWithDay: BOOLEAN_CASE,
    shiftMinutes: SHIFT_CASE,
    source: { valid: 'voice', invalid: ['video'] },
    deleted: BOOLEAN_CASE,
  },
  'users/crew/alarmOverrides/item': { leadMin: LEAD_CASE, isOff: BOOLEAN_CASE },
  'jobs/job': {
    title: buildTitleCase(),
    startDate: { valid: '2027-03-12', invalid: ['2027-03-14', '2027-02-30', '13/03/2027'] },
    endDate: {
      valid: addDays('2027-03-13', LIMITS.daysPerJob - 1),
      invalid: [addDays('2027-03-13', LIMITS.daysPerJob), '2027-03-12'],
    },
    timeZone: { valid: 'Europe/Rome', invalid: [''] },
    venueAddress: buildTextCase(LIMITS.addressCharacters),
    isVenueApproximate: BOOLEAN_CASE,
    isWedding: BOOLEAN_CASE,
    shiftMinutes: SHIFT_CASE,
    itemShiftMinutes: {
      valid: buildItemShifts(2 * LIMITS.itemsPerJob),
      invalid: [buildItemShifts(2 * LIMITS.itemsPerJob + 1), [25]],
    },
  },
  'jobs/job/private/clientDetails': {
    clientName: buildTextCase(LIMITS.nameCharacters),
    clientContactNote: buildTextCase(LIMITS.notesCharacters),
    isClientReminderEnabled: BOOLEAN_CASE,
    clientReminderAt: INSTANT_CASE,
    preEventNotes: buildTextCase(LIMITS.notesCharacters),
  },
  [ITEM_PATH]: {
    title: buildTitleCase(),
    originalStart: INSTANT_CASE,
    originalEnd: INSTANT_CASE,
    dayOffset: buildIntegerCase(-LIMITS.daysPerJob, LIMITS.daysPerJob),
    location: buildTextCase(LIMITS.addressCharacters),
    locationStatus: { valid: 'atVenue', invalid: ['lost'] },
    driveMinutes: buildIntegerCase(0, LIMITS.driveMinutes),
    alarmLeadMin: LEAD_CASE,
    isFixed: BOOLEAN_CASE,
    notes: buildTextCase(LIMITS.notesCharacters),
    sortKey: { valid: -5, invalid: [0.5] },
    source: { valid: 'upload', invalid: ['calendar'] },
    deleted: BOOLEAN_CASE,
  },
  'jobs/job/checklistEntries/entry': {
    text: buildTitleCase(),
    done: BOOLEAN_CASE,
    sortKey: { valid: 2, invalid: ['2'] },
    deleted: BOOLEAN_CASE,
  },
  'jobs/job/crewSyncStates/crew': {
    tickedEntryIds: {
      valid: Array(LIMITS.ticksPerCrewMember).fill('entry'),
      invalid: [Array(LIMITS.ticksPerCrewMember + 1).fill('entry'), 'entry'],
    },
    scheduleHash: buildTextCase(64),
    syncedAt: INSTANT_CASE,
  },
};

describe.each(Object.entries(EDITABLE_FIELDS))('%s', (path, casesByField) => {
  it.each(Object.entries(casesByField))('accepts a valid %s', async (field, { valid }) => {
    expect(await updateDocument(path, { [field]: valid })).toBe(true);
  });

  it.each(Object.entries(casesByField))(
    'refuses an invalid or missing %s',
    async (field, { invalid }) => {
      for (const value of [...invalid, deleteField()]) {
        expect(await updateDocument(path, { [field]: value })).toBe(false);
      }
    },
  );

  it('refuses an unknown field', async () => {
    expect(await updateDocument(path, { isAdministrator: true })).toBe(false);
  });

  it('refuses a write older than the document', async () => {
    expect(await updateDocument(path, { updatedAt: UPDATED_AT - 1 })).toBe(false);
  });

  it('accepts a replay with the same updatedAt', async () => {
    expect(await updateDocument(path, { updatedAt: UPDATED_AT })).toBe(true);
  });

  it('refuses an updatedAt in the future', async () => {
    expect(await updateDocument(path, { updatedAt: Date.now() + HOUR_MS })).toBe(false);
  });
});

describe('fields that a client cannot change', () => {
  const protectedValues = {
    'users/owner': {
      id: 'other',
      planTier: 'co',
      planPeriod: 'year',
      planExpiresAt: 1,
      planRenewsAt: 1,
      nextPlan: { tier: 'co', period: 'year' },
      periodAnchorAt: 1,
      periodResetAt: 1,
      periodUploadsUsed: 1,
      extraUploads: 99,
      eventCredits: 99,
      purchaseAccountToken: 'other',
      calendarConnected: true,
      calendarNeedsReconnect: true,
      calendarSyncedAt: 1,
      createdAt: 1,
    },
    'jobs/job': {
      id: 'other',
      ownerId: 'stranger',
      memberIds: ['owner', 'stranger'],
      source: 'calendar',
      isRemovedFromCalendar: true,
      hasAppliedUpload: true,
      paidEvent: true,
      eventUploadsLeft: 99,
      shareToken: 'other',
      deleted: true,
    },
    'users/owner/notes/note': { id: 'other', authorId: 'crew', capturedAt: 6 },
    [ITEM_PATH]: { id: 'other', jobId: 'other' },
  };
  const cases = Object.entries(protectedValues).flatMap(([path, values]) =>
    Object.entries(values).map(([field, value]) => [field, path, value] as const),
  );

  it.each(cases)('refuses %s on %s', async (field, path, value) => {
    expect(await updateDocument(path, { [field]: value })).toBe(false);
  });
});

describe.each([
  ['jobs/job', 'venueLat', 'venueLng'],
  [ITEM_PATH, 'lat', 'lng'],
])('the position of %s', (path, latitude, longitude) => {
  it('accepts both coordinates', async () => {
    expect(await updateDocument(path, { [latitude]: -34.5, [longitude]: 150 })).toBe(true);
  });

  it.each([
    [91, 0],
    [0, 181],
    [0, null],
  ])('refuses %s, %s', async (latitudeValue, longitudeValue) => {
    expect(
      await updateDocument(path, { [latitude]: latitudeValue, [longitude]: longitudeValue }),
    ).toBe(false);
  });
});

describe('hasPlaceholderDate', () => {
  it.each([{ hasPlaceholderDate: false }, { title: 'Renamed' }])(
    'accepts %j while it is set',
    async (fields) => {
      await resetDocuments({ 'jobs/job': { ...DOCUMENTS['jobs/job'], hasPlaceholderDate: true } });
      expect(await updateDocument('jobs/job', fields)).toBe(true);
    },
  );

  it.each([true, 'false'])('refuses the value %j', async (hasPlaceholderDate) => {
    expect(await updateDocument('jobs/job', { hasPlaceholderDate })).toBe(false);
  });
});

it.each(['x', '式', '💍'])(
  'agrees with the schema on the length of a title of "%s"',
  async (character) => {
    for (const characterCount of [100, 101, 200, 201]) {
      const title = character.repeat(characterCount);
      expect(await updateDocument(ITEM_PATH, { title })).toBe(titleSchema.safeParse(title).success);
    }
  },
);

it('refuses a new item with an unknown field', async () => {
  const item = { ...DOCUMENTS[ITEM_PATH], id: 'new', extra: 1 };
  expect(await isAllowed(setDoc(doc(getDatabase('owner'), 'jobs/job/items/new'), item))).toBe(
    false,
  );
});

it('accepts a batch that writes the job and its maximum number of items', async () => {
  const database = getDatabase('owner');
  const batch = writeBatch(database).update(doc(database, 'jobs/job'), {
    title: 'Moved',
    updatedAt: UPDATED_AT + 1,
  });
  for (let index = 0; index < LIMITS.itemsPerJob; index += 1) {
    batch.set(doc(database, `jobs/job/items/item${index}`), {
      ...DOCUMENTS[ITEM_PATH],
      id: `item${index}`,
    });
  }
  expect(await isAllowed(batch.commit())).toBe(true);
});
