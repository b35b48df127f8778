import { DAY_MS, HOUR_MS } from '@cuelight/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildSetPatch, buildUpdatePatch } from '../../mobile/src/sync/patches';
import { JOB_ID, ModelServer, UID } from './ModelServer';
import { launchSyncedDevice } from './SimulatedDevice';

let server;
let device;

beforeEach(async () => {
  server = new ModelServer();
  device = await launchSyncedDevice('phone', server);
});

async function renameItem(phone, title) {
  void phone.engine.write(title, [buildUpdatePatch('items', JOB_ID, 'item1', { title })]);
  await phone.runUntilIdle();
}

async function addNote(text) {
  const note = {
    id: text,
    jobId: JOB_ID,
    authorId: UID,
    text,
    capturedAt: server.now,
    shiftedWithDay: false,
    shiftMinutes: 0,
    source: 'typed',
    deleted: false,
  };
  void device.engine.write(text, [buildSetPatch('notes', JOB_ID, note)]);
  await device.runUntilIdle();
}

async function reconnect(phone) {
  phone.setOnline(true);
  await phone.runUntilIdle();
}

function corruptEntry(text) {
  const [key, value] = [...device.storedValues].find((entry) => entry[1].includes(text));
  device.storedValues.set(key, value.slice(0, 20));
}

const listIssueKinds = () => device.state.issues.map(({ kind }) => kind);

describe('a cold start offline', () => {
  it('shows the stored items with the pending edits', async () => {
    device.setOnline(false);
    await renameItem(device, 'Vows');
    await device.launch();
    expect(device.items.map(({ title }) => title)).toEqual(['Vows', 'Original', 'Original']);
  });

  it('knows the time of the last sync', async () => {
    const disconnectedAt = (server.now += HOUR_MS);
    device.setOnline(false);
    await device.runUntilIdle();
    server.now += HOUR_MS;
    await device.launch();
    expect(device.state.lastSyncedAt).toBe(disconnectedAt);
  });
});

describe('conflicting edits', () => {
  it.each([0, DAY_MS, -DAY_MS])(
    'let the later one win when the earlier phone is %i ms off',
    async (clockErrorMs) => {
      const otherDevice = await launchSyncedDevice('tablet', server);
      device.clockErrorMs = clockErrorMs;
      device.setOnline(false);
      otherDevice.setOnline(false);
      await renameItem(device, 'Earlier');
      server.now += HOUR_MS;
      await renameItem(otherDevice, 'Later');
      await reconnect(otherDevice);
      await reconnect(device);
      expect(device.items[0].title).toBe('Later');
    },
  );
});

describe('a refused write', () => {
  beforeEach(() => void (server.shouldRefuseNextCommit = true));

  it('rolls back', async () => {
    await renameItem(device, 'Vows');
    expect(device.items[0].title).toBe('Original');
  });

  it('is still reported after a restart', async () => {
    await renameItem(device, 'Vows');
    await device.launch();
    expect(device.state.issues).toMatchObject([{ kind: 'refusedWrite', description: 'Vows' }]);
  });

  it('does not block the next write', async () => {
    device.setOnline(false);
    await renameItem(device, 'Refused');
    await renameItem(device, 'Accepted');
    await reconnect(device);
    expect(server.commits.map(({ outcome }) => outcome)).toEqual(['denied', 'accepted']);
  });

  it('stays on the phone when it is a note', async () => {
    await addNote('Rings');
    await device.launch();
    expect(device.notes).toMatchObject([{ text: 'Rings' }]);
  });
});

it('accepts an edit on a clock set back, after the replay of an accepted edit was refused', async () => {
  server.now += HOUR_MS;
  void device.engine.write('First', [
    buildUpdatePatch('items', JOB_ID, 'item1', { title: 'First' }),
  ]);
  while (await device.advanceStorage());
  await device.advanceNetwork();
  await device.launch();
  device.clockErrorMs = -DAY_MS;
  void device.engine.write('Second', [
    buildUpdatePatch('items', JOB_ID, 'item1', { title: 'Second' }),
  ]);
  device.clockErrorMs = 0;
  server.shouldRefuseNextCommit = true;
  await device.runUntilIdle();
  expect(server.commits.map(({ outcome }) => outcome)).toEqual(['accepted', 'denied', 'accepted']);
});

describe('a storage fault', () => {
  beforeEach(async () => {
    device.setOnline(false);
    await addNote('First');
    await addNote('Second');
  });

  it('in a job keeps its pending notes', async () => {
    corruptEntry('Wedding');
    await device.launch();
    expect(device.notes).toHaveLength(2);
  });

  it('in a job is not mistaken for having no jobs', async () => {
    corruptEntry('Wedding');
    await device.launch();
    expect(device.state).toMatchObject({
      hasLoadedJobs: false,
      issues: [{ kind: 'unreadableCopy' }],
    });
  });

  it('in one pending note keeps the others', async () => {
    corruptEntry('First');
    await device.launch();
    expect(device.notes).toMatchObject([{ text: 'Second' }]);
  });

  it('in a pending note is reported on each launch until it is acknowledged', async () => {
    corruptEntry('First');
    await device.launch();
    await device.launch();
    expect(listIssueKinds()).toEqual(['unreadableWrites']);
    device.engine.dismissIssue(device.state.issues[0]);
    await device.runUntilIdle();
    await device.launch();
    expect(listIssueKinds()).toEqual([]);
  });

  it('on saving is reported', async () => {
    device.storageError = new Error('The disk is full');
    await addNote('Third');
    expect(listIssueKinds()).toEqual(['storageWriteFailed']);
  });

  it('on saving does not stop the note from reaching the server', async () => {
    device.storageError = new Error('The disk is full');
    await addNote('Third');
    await reconnect(device);
    expect(server.listDocuments({ scopeId: JOB_ID, collection: 'notes' })).toHaveLength(3);
  });
});

describe('a past job', () => {
  async function launchDaysLater(dayCount) {
    server.now += dayCount * DAY_MS;
    await device.launch();
    await device.runUntilIdle();
  }

  it('stays on the phone for a month', async () => {
    await launchDaysLater(29);
    expect(device.items).toHaveLength(3);
  });

  it('leaves the storage after a month', async () => {
    await launchDaysLater(32);
    expect([...device.storedValues.values()].join()).not.toContain('Wedding');
  });

  it('loads when it is opened', async () => {
    await launchDaysLater(400);
    device.engine.openJob(JOB_ID);
    await device.runUntilIdle();
    expect(device.items).toHaveLength(3);
  });

  it('has listeners only while it is open', async () => {
    await launchDaysLater(10);
    const accountListenerCount = device.listeners.size;
    const closeJob = device.engine.openJob(JOB_ID);
    expect(device.listeners.size).toBeGreaterThan(accountListenerCount);
    closeJob();
    expect(device.listeners.size).toBe(accountListenerCount);
  });
});

it('removes a job that the user can no longer access', async () => {
  server.setJob({ id: JOB_ID, memberIds: [] });
  await device.runUntilIdle();
  expect(device.state.jobs).toEqual({});
});

it('reports an open job as missing when its link is revoked', async () => {
  server.setJob({ id: JOB_ID, ownerId: 'anotherUser', memberIds: [UID] });
  await device.runUntilIdle();
  device.engine.openJob(JOB_ID);
  const [jobsListener] = device.listeners;
  jobsListener.observer.onDocuments([]);
  expect(device.state).toMatchObject({ missingJobIds: [JOB_ID] });
});

it('keeps the items of an open job that its owner moves into the past', async () => {
  device.engine.openJob(JOB_ID);
  server.setJob({ id: JOB_ID, startDate: '2026-03-13', endDate: '2026-03-13' });
  const [jobsListener] = device.listeners;
  jobsListener.observer.onDocuments([]);
  expect(device.items).toHaveLength(3);
});

it('keeps the identity of a job when only its notes change', async () => {
  const jobData = device.state.jobs[JOB_ID];
  await addNote('Rings');
  expect(device.state.jobs[JOB_ID]).toBe(jobData);
});

it('keeps the recent notes of a job that the user can no longer access', async () => {
  await addNote('Rings');
  server.setJob({ id: JOB_ID, memberIds: [] });
  await device.runUntilIdle();
  expect(device.notes).toMatchObject([{ text: 'Rings' }]);
});

it('deletes the notes of an inaccessible job from the phone after a month', async () => {
  await addNote('Rings');
  server.setJob({ id: JOB_ID, memberIds: [] });
  await device.runUntilIdle();
  server.now += 31 * DAY_MS;
  await device.runUntilIdle();
  expect(device.notes).toEqual([]);
});
