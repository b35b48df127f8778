import { COLLECTION_PATHS } from '@cuelight/domain';
import fc from 'fast-check';
import { setLogLevel } from 'firebase/firestore';
import { afterEach, expect, it } from 'vitest';
import { revokeShareLink } from '../../functions/src/sharing/revokeShareLink';
import { buildUpdatePatch } from '../../mobile/src/sync/patches';
import { createId, getDatabase, seedCrewMember, seedJob, seedUser } from '../support';
import { launchPhone } from './emulatorPhone';

// The SDK logs every refused write, and these tests provoke them.
setLogLevel('silent');

const POLL_OPTIONS = { timeout: 20_000 };
const runningPhones = new Set();

afterEach(async () => {
  await Promise.all([...runningPhones].map((phone) => phone.stop()));
  runningPhones.clear();
});

async function launchSyncedPhone(user) {
  const phone = await launchPhone(user.id);
  runningPhones.add(phone);
  await phone.waitUntilSynced();
  return phone;
}

async function restartPhone(phone, user, isOnline) {
  await phone.stop();
  runningPhones.delete(phone);
  const restartedPhone = await launchPhone(user.id, phone.storage, isOnline);
  runningPhones.add(restartedPhone);
  return restartedPhone;
}

async function seedOwnedJob(itemCount) {
  const owner = await seedUser();
  const items = Array.from({ length: itemCount }, (_, index) => ({ title: `Item ${index}` }));
  return { owner, ...(await seedJob(owner, { items, shareToken: createId() })) };
}

const getState = (phone) => phone.engine.store.getState();
const listTitles = (phone, job) => getState(phone).jobs[job.id]?.items.map(({ title }) => title);
const renameItem = (phone, item, title) =>
  phone.engine.write(title, [buildUpdatePatch('items', item.jobId, item.id, { title })]);

it('keeps 40 stored items when a cold start offline delivers empty cached snapshots', async () => {
  const { owner, job } = await seedOwnedJob(40);
  const phone = await restartPhone(await launchSyncedPhone(owner), owner, false);
  // It resolves after Firestore has raised the snapshots that were queued before it.
  await phone.setOnline(false);
  expect(listTitles(phone, job)).toHaveLength(40);
});

it('rolls back and reports an edit that the rules refuse', async () => {
  const { job, items } = await seedOwnedJob(1);
  const member = await seedUser();
  await seedCrewMember(job, member);
  const phone = await launchSyncedPhone(member);
  await renameItem(phone, items[0], 'Not allowed');
  await phone.waitUntilSynced();
  expect(listTitles(phone, job)).toEqual(['Item 0']);
  expect(getState(phone).issues).toMatchObject([{ description: 'Not allowed' }]);
});

it.each([
  ['online', true],
  ['offline', false],
])('removes a job that is revoked while the phone is %s', async (_, isOnline) => {
  const { job } = await seedOwnedJob(1);
  const member = await seedUser();
  await seedCrewMember(job, member);
  const phone = await launchSyncedPhone(member);
  phone.engine.openJob(job.id);
  await phone.setOnline(isOnline);
  await revokeShareLink(job);
  await phone.setOnline(true);
  await expect.poll(() => getState(phone).jobs, POLL_OPTIONS).toEqual({});
});

it('is live after a reconnect only once the server has answered', async () => {
  const phone = await launchSyncedPhone((await seedOwnedJob(1)).owner);
  await phone.engine.reconnect();
  expect(getState(phone).listenerStatus).toBe('connecting');
  await phone.waitUntilSynced();
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'disconnect', 'connect', 'restart'),
  phoneIndex: fc.nat(1),
  itemIndex: fc.nat(2),
});
const sequences = fc.sample(fc.array(stepArbitrary, { minLength: 15, maxLength: 20 }), {
  seed: 7,
  numRuns: 4,
});

it.each(sequences.map((steps, index) => [index, steps]))(
  'converges on the last edits after random sequence %i',
  async (_, steps) => {
    const { owner, job, items } = await seedOwnedJob(3);
    const phones = [await launchSyncedPhone(owner), await launchSyncedPhone(owner)];
    const lastTitlesByPhone = items.map(({ title }) => [title, title]);
    for (const [index, { action, phoneIndex, itemIndex }] of steps.entries()) {
      if (action === 'edit') {
        await renameItem(phones[phoneIndex], items[itemIndex], `Edit ${index}`);
        lastTitlesByPhone[itemIndex][phoneIndex] = `Edit ${index}`;
      } else if (action === 'restart') {
        phones[phoneIndex] = await restartPhone(phones[phoneIndex], owner, index % 2 === 0);
      } else {
        await phones[phoneIndex].setOnline(action === 'connect');
      }
    }
    for (const phone of phones) await phone.setOnline(true).then(phone.waitUntilSynced);

    const { docs } = await getDatabase()
      .collection(COLLECTION_PATHS.items(job.id))
      .orderBy('sortKey')
      .get();
    const serverTitles = docs.map((snapshot) => snapshot.get('title'));
    // Edits milliseconds apart on two phones can resolve either way, within the clock offset's error.
    serverTitles.forEach((title, index) => expect(lastTitlesByPhone[index]).toContain(title));
    for (const phone of phones)
      await expect.poll(() => listTitles(phone, job), POLL_OPTIONS).toEqual(serverTitles);
  },
);
