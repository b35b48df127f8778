import type { Job } from '@cuelight/domain';
import {
  createId,
  getSampleInstant,
  seedCrewMember,
  seedJob,
  seedUser,
  type SeededUser,
} from '../../dev/seeds';
import { launchApp, type TestApp } from '../support/launchApp';

export const NOW = getSampleInstant('12:00');
export const ITEMS = [{ title: 'Ceremony', start: '15:00', checklist: ['First kiss'] }];

interface SharedJob {
  owner: SeededUser;
  guest: SeededUser;
  job: Job;
}

export function getLink({ shareToken }: Job): string {
  return `https://cuelight.example/join/${shareToken}`;
}

export async function seedSharedJob(): Promise<SharedJob> {
  const [owner, guest] = await Promise.all([
    seedUser({ displayName: 'Maya', profession: 'Videographer' }),
    seedUser({ displayName: 'Jonah', profession: '' }),
  ]);
  const { job } = await seedJob(owner, { title: 'Gala', shareToken: createId(), items: ITEMS });
  await seedCrewMember(job, owner, 'owner');
  return { owner, guest, job };
}

export async function seedJoinedJob(): Promise<SharedJob> {
  const sharedJob = await seedSharedJob();
  await seedCrewMember(sharedJob.job, sharedJob.guest);
  return sharedJob;
}

export async function launchOnToday(user: { id: string }): Promise<TestApp> {
  const app = await launchApp({ user, now: NOW });
  await app.press('Today', 'tab');
  await app.screen.findAllByText('Ceremony');
  return app;
}
