import { applyEventCreditCallable } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import { readJob, readUser } from '../../../functions/src/common/documents';
import { createTestUser, seedJob, seedUser } from '../../support';

describe('applyEventCredit', () => {
  it('gives the job three uploads', async () => {
    const user = await createTestUser({ eventCredits: 1 });
    const { job } = await seedJob(user);
    await user.call(applyEventCreditCallable, { jobId: job.id });
    expect(await readJob(job.id)).toMatchObject({ paidEvent: true, eventUploadsLeft: 3 });
  });

  it('spends one credit for a repeated request', async () => {
    const user = await createTestUser({ eventCredits: 2 });
    const { job } = await seedJob(user);
    await user.call(applyEventCreditCallable, { jobId: job.id });
    await user.call(applyEventCreditCallable, { jobId: job.id });
    expect(await readUser(user.id)).toMatchObject({ eventCredits: 1 });
  });

  it('refuses a user without a credit', async () => {
    const user = await createTestUser();
    const { job } = await seedJob(user);
    await expect(user.call(applyEventCreditCallable, { jobId: job.id })).rejects.toMatchObject({
      details: { reason: 'noEventCredit' },
    });
  });

  it('refuses another user’s job', async () => {
    const user = await createTestUser({ eventCredits: 1 });
    const { job } = await seedJob(await seedUser());
    await expect(user.call(applyEventCreditCallable, { jobId: job.id })).rejects.toMatchObject({
      details: { reason: 'jobNotFound' },
    });
  });
});
