import { buildItem, DAY_MS, HOUR_MS } from '@cuelight/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildSetPatch, buildUpdatePatch } from '../../mobile/src/sync/patches';
import { JOB_ID, ModelServer, UID } from './ModelServer';
import { launchSyncedDevice } from './SimulatedDevice';

const SEQUENCE_COUNT = Number(process.env.SIMULATION_SEQUENCE_COUNT ?? 150);
const CLOCK_ERRORS_MS = [0, 0, 90_000, -HOUR_MS, DAY_MS, -400 * DAY_MS];

const pickElement = (list, choice) => list[choice % list.length];

/** Each returns the patches of an edit that carries the unique `label`, or nothing to edit. */
const EDITS = {
  renameItem(device, label, choice) {
    const item = pickElement(device.items, choice);
    return item && [buildUpdatePatch('items', JOB_ID, item.id, { title: label })];
  },
  deleteItem(device, label, choice) {
    const item = pickElement(device.items, choice);
    return item && [buildUpdatePatch('items', JOB_ID, item.id, { title: label, deleted: true })];
  },
  addItemAndShift: (_device, label, choice) => [
    buildSetPatch(
      'items',
      JOB_ID,
      buildItem({ id: label, jobId: JOB_ID, title: label, sortKey: choice }),
    ),
    buildUpdatePatch('jobs', JOB_ID, JOB_ID, { shiftMinutes: choice }),
  ],
  addNote: (_device, label) => [
    buildSetPatch('notes', JOB_ID, {
      id: label,
      jobId: JOB_ID,
      authorId: UID,
      text: label,
      capturedAt: 0,
      shiftedWithDay: false,
      shiftMinutes: 0,
      source: 'typed',
      deleted: false,
    }),
  ],
};

const EVENTS = {
  advanceStorage: (device) => device.advanceStorage(),
  advanceNetwork: (device) => device.advanceNetwork(),
  deliverSnapshots: (device) => device.deliverSnapshots(),
  runUntilIdle: (device) => device.runUntilIdle(),
  toggleConnection: (device) => device.setOnline(!device.isOnline),
  restart: (device) => device.launch(),
  setClock: (device, _server, choice) =>
    void (device.clockErrorMs = pickElement(CLOCK_ERRORS_MS, choice)),
  refuseNextCommit: (_device, server) => void (server.shouldRefuseNextCommit = true),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom(...Object.keys(EVENTS)),
    fc.constantFrom('advanceStorage', 'advanceNetwork'),
    fc.constantFrom('advanceStorage', 'advanceNetwork'),
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(100),
  elapsedMs: fc.nat(120_000),
});

/** Runs `steps` on two phones of one owner, then lets both reconnect and finish. */
async function runSequence(steps) {
  const server = new ModelServer();
  const devices = [await launchSyncedDevice('a', server), await launchSyncedDevice('b', server)];
  const storedEdits = [];
  for (const [index, { action, deviceIndex, choice, elapsedMs }] of steps.entries()) {
    server.now += elapsedMs;
    const device = devices[deviceIndex];
    const label = `edit${index}`;
    const patches = EDITS[action]?.(device, label, choice);
    if (patches)
      void device.engine
        .write(label, patches)
        .then(() => storedEdits.push({ device, label, action }));
    await EVENTS[action]?.(device, server, choice);
  }
  server.shouldRefuseNextCommit = false;
  for (const device of devices) {
    device.setOnline(true);
    await device.runUntilIdle();
    device.engine.dismissIssue({ id: 'refusedNotes', kind: 'refusedNotes' });
    await device.runUntilIdle();
  }
  await devices[0].runUntilIdle();
  const commits = server.commits.map((commit) => ({
    ...commit,
    label: commit.patches[0].fields.title ?? commit.patches[0].fields.text,
  }));
  return {
    server,
    devices,
    storedEdits,
    commits,
    acceptedCommits: commits.filter(({ outcome }) => outcome === 'accepted'),
  };
}

function checkProperty(checkResult) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 120 }),
    async (steps) => checkResult(await runSequence(steps)),
  );
  return fc.assert(property, { seed: 20270313, numRuns: SEQUENCE_COUNT });
}

const sortById = (documents) =>
  [...documents].sort((first, second) => first.id.localeCompare(second.id));

it('converges both phones on the state of the server', () =>
  checkProperty(({ server, devices }) => {
    const listVisible = (collection) =>
      sortById(
        server.listDocuments({ scopeId: JOB_ID, collection }).filter(({ deleted }) => !deleted),
      );
    for (const device of devices) {
      expect([device.state.jobs[JOB_ID].job]).toEqual(listVisible('jobs'));
      expect(sortById(device.items)).toEqual(listVisible('items'));
      expect(sortById(device.notes)).toEqual(listVisible('notes'));
      expect(device.state.pendingWriteCount).toBe(0);
    }
  }));

it('applies or reports every stored edit', () =>
  checkProperty(({ storedEdits, acceptedCommits }) => {
    for (const { device, label } of storedEdits) {
      const reportedLabels = device.state.issues.map(({ description }) => description);
      expect([...acceptedCommits.map((commit) => commit.label), ...reportedLabels]).toContain(
        label,
      );
    }
  }));

it('delivers every stored note', () =>
  checkProperty(({ storedEdits, devices }) => {
    const labels = storedEdits
      .filter(({ action }) => action === 'addNote')
      .map(({ label }) => label);
    expect(devices[0].notes.map(({ text }) => text)).toEqual(expect.arrayContaining(labels));
  }));

it('replays the item edits of each phone in order, with one updatedAt each', () =>
  checkProperty(({ acceptedCommits }) => {
    for (const deviceName of ['a', 'b']) {
      const commits = acceptedCommits.filter(
        (commit) => commit.deviceName === deviceName && commit.patches[0].collection === 'items',
      );
      const indexes = commits.map(({ label }) => Number(label.slice('edit'.length)));
      expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
      expect(new Set(commits.map(({ label, updatedAt }) => `${label}@${updatedAt}`)).size).toBe(
        new Set(indexes).size,
      );
    }
  }));

it('never refuses an edit because of an earlier edit from the same phone', () =>
  checkProperty(({ commits }) => {
    expect(commits.map(({ outcome }) => outcome)).not.toContain('olderThanOwnWrite');
  }));

it('never drops an edit because the clock of its phone is ahead', () =>
  checkProperty(({ commits }) => {
    const lastOutcomeByLabel = new Map(commits.map(({ label, outcome }) => [label, outcome]));
    expect([...lastOutcomeByLabel.values()]).not.toContain('inFuture');
  }));

it('keeps a deleted item deleted', () =>
  checkProperty(({ acceptedCommits, devices }) => {
    const deletedIds = acceptedCommits
      .filter(({ patches }) => patches[0].fields.deleted)
      .map(({ patches }) => patches[0].id);
    expect(devices[0].items.filter(({ id }) => deletedIds.includes(id))).toEqual([]);
  }));
