import {
  buildSchedule,
  COLLECTION_PATHS,
  getScheduledItems,
  hashSchedule,
  LIMITS,
  type Job,
} from '@cuelight/domain';
import { enforceRateLimit } from '../../../functions/src/common/rateLimit';
import { JOIN_RATE_LIMIT } from '../../../functions/src/sharing/joinSharedJob';
import { revokeShareLink } from '../../../functions/src/sharing/revokeShareLink';
import { getFunctionUrl } from '../../../test/support/functions';
import { getDatabase } from '../../backend/admin';
import {
  createId,
  getSampleInstant,
  SAMPLE_NOW,
  seedJob,
  seedNote,
  seedUser,
  seedWedding,
} from '../../seeds';
import type { Scene } from '../Scene';

function getJoinLink({ shareToken }: Job): string {
  return `cuelight://join/${shareToken}`;
}

export const scenes: Scene[] = [
  {
    name: 'create-link',
    async run({ page, open, press, capture, control }) {
      const owner = await seedUser({ displayName: '' });
      const { job } = await seedJob(owner, { title: 'Amara & Theo' });
      await open({ user: owner, link: `cuelight://timeline/${job.id}` });
      await press('Overview', 'tab');
      await press('Share');
      await capture();
      await control((services) => services.connectivity.setOnline(false));
      await press('Create link');
      await capture('offline');
      await control((services) => services.connectivity.setOnline(true));
      await press('Create link');
      await page.getByText('Nobody has joined yet').last().waitFor();
      await capture('no-crew');
    },
  },
  {
    name: 'share',
    async run({ page, open, press, capture }) {
      const { owner, crewMember, job, items } = await seedWedding();
      const scheduleHash = hashSchedule(buildSchedule(getScheduledItems(job, items)));
      const { id } = crewMember;
      await getDatabase()
        .collection(COLLECTION_PATHS.crewSyncStates(job.id))
        .doc(id)
        .set({ id, scheduleHash, tickedEntryIds: [], syncedAt: SAMPLE_NOW, updatedAt: 0 });
      await open({ user: owner, link: getJoinLink(job) });
      await page.getByText('This is your own job').waitFor();
      await capture('own-link');
      await press('Open job');
      await press('Overview', 'tab');
      await press('Share');
      await page.getByText('Tess Okafor').waitFor();
      await capture();
      await page.getByRole('button', { name: 'Turn off link' }).scrollIntoViewIfNeeded();
      await capture('crew');
      await press('Turn off link');
      await capture('revoke');
    },
  },
  {
    name: 'join',
    async run({ page, open, press, capture, control }) {
      const [{ job }, guest] = await Promise.all([seedWedding(), seedUser({ displayName: '' })]);
      await open({ user: guest });
      await press(/^Join with a crew link/);
      await press('Crew link', 'textbox');
      await page.getByLabel('Crew link', { exact: true }).fill('See you at 2');
      await press('Continue');
      await capture('pasted-text');
      await page.getByLabel('Crew link', { exact: true }).fill('cuelight://join/unknown');
      await press('Continue');
      await page.getByText('This link doesn’t work').waitFor();
      await capture('unknown');
      await press('Go to Jobs');
      await control((services) => services.connectivity.setOnline(false));
      await control((services, link) => services.links.receiveUrl(link), getJoinLink(job));
      await capture('offline');
      await control((services) => services.connectivity.setOnline(true));
      await page.getByLabel('Your name').waitFor();
      await capture();
      await press('Join');
      await page.getByText('Enter your name').waitFor();
      await capture('name-missing');
    },
  },
  {
    name: 'join-loading',
    async run({ page, open, capture }) {
      await page.route('**/previewSharedJob', () => undefined);
      await open({ user: await seedUser(), link: `cuelight://join/${createId()}` });
      await page.getByRole('heading', { name: 'Shared job' }).waitFor();
      await capture();
    },
  },
  {
    name: 'join-rate-limited',
    async run({ page, open, capture }) {
      const guest = await seedUser();
      for (let count = 0; count < JOIN_RATE_LIMIT.maximumCount; count += 1) {
        await enforceRateLimit(JOIN_RATE_LIMIT, guest.id);
      }
      await open({ user: guest, link: `cuelight://join/${createId()}` });
      await page.getByText('Too many tries').waitFor();
      await capture();
    },
  },
  {
    name: 'join-full',
    async run({ page, open, press, capture }) {
      const owner = await seedUser({
        displayName: 'Alexandria Featherstonehaugh-Cholmondeley',
        profession: 'Event producer and stage manager',
      });
      const { job } = await seedJob(owner, {
        title: 'Annual gala dinner and awards night of the Southern Highlands Growers',
        shareToken: createId(),
        memberIds: [owner.id, ...Array.from({ length: LIMITS.crewPerJob }, createId)],
      });
      await open({ user: await seedUser(), link: getJoinLink(job) });
      await press('Join');
      await page.getByText('This job already has').waitFor();
      await capture();
    },
  },
  {
    name: 'crew',
    async run({ page, open, press, capture, control }) {
      const { crewMember, job } = await seedWedding();
      const capturedAt = getSampleInstant('15:12');
      await seedNote(crewMember, job, { text: 'Wide shot from the balcony', capturedAt });
      await open({ user: crewMember, link: getJoinLink(job) });
      await page.getByText('You’re already on this job').waitFor();
      await capture('already-joined');
      await press('Open job');
      await page.getByText('Up to date').last().waitFor();
      await getDatabase()
        .collection(COLLECTION_PATHS.jobs())
        .doc(job.id)
        .update({ shiftMinutes: 40 });
      await page.getByText('See changes').last().waitFor();
      await capture('changed');
      await press('See changes');
      await capture('changes');
      await press('Got it');
      await capture('move-notes');
      await press('Move notes');
      await press('Overview', 'tab');
      await press(/^2 crew members/);
      await capture('members');

      await revokeShareLink(job);
      await press('Go to Jobs');
      await page.getByText('No longer shared').last().waitFor();
      await capture('former-job');
      await press(/Your notes$/);
      await page.getByText('Wide shot').waitFor();
      await capture('former-notes');
      await control((services, link) => services.links.receiveUrl(link), getJoinLink(job));
      await page.getByText('This link was turned off').waitFor();
      await capture('revoked');
    },
  },
  {
    name: 'web-page',
    async run({ page, capture }) {
      const { job } = await seedWedding();
      await page.goto(`${getFunctionUrl('sharePage')}/join/${job.shareToken}`);
      await capture();
      await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
      await capture('end');
      await page.emulateMedia({ media: 'print' });
      await page.getByRole('banner').scrollIntoViewIfNeeded();
      await capture('print');
      await page.emulateMedia({ media: 'screen' });
      await revokeShareLink(job);
      const revokedResponse = await page.request.get(page.url());
      // Loading the URL itself would log its 410 status as a console error.
      await page.goto('about:blank');
      await page.setContent(await revokedResponse.text());
      await capture('revoked');
    },
  },
];
