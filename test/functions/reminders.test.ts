import { randomInt } from 'node:crypto';
import { addDays, DAY_MS, getInstant, HOUR_MS, MINUTE_MS, type Job } from '@cuelight/domain';
import { expect, it } from 'vitest';
import { getDatabase } from '../../dev/backend/admin';
import type { JobSeed } from '../../dev/seeds/seedJob';
import { hashText } from '../../functions/src/common/hashText';
import type { Mail } from '../../functions/src/mail/MailService';
import { mailDueReminders } from '../../functions/src/reminders/mailDueReminders';
import { runScheduledFunction, seedJob, seedUser, waitForMail, type SeededUser } from '../support';

/** A run handles every user's due reminders, so each test has a date of its own. */
async function seedOwnerAndJob(
  seed: JobSeed = {},
  userFields: Partial<SeededUser> = {},
): Promise<{ owner: SeededUser; job: Job }> {
  const owner = await seedUser(userFields);
  const startDate = addDays('2100-01-01', randomInt(100_000));
  const { job } = await seedJob(owner, { title: 'Hazel & Jun', startDate, ...seed });
  return { owner, job };
}

function getMorning(job: Job, daysBefore: number): number {
  return getInstant({ date: addDays(job.startDate, -daysBefore), minuteOfDay: 540 }, job.timeZone);
}

/** Runs the task at each of `instants` at once, and returns the mail to `owner`. */
async function collectMail(owner: SeededUser, ...instants: number[]): Promise<Mail[]> {
  const sentMail: Mail[] = [];
  const service = { secrets: [], send: async (mail: Mail) => void sentMail.push(mail) };
  await Promise.all(instants.map((now) => mailDueReminders(service, now)));
  return sentMail.filter(({ to }) => to === owner.email);
}

it.each(['Australia/Adelaide', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'mails a run sheet reminder at 09:00 in %s',
  async (timeZone) => {
    const { owner, job } = await seedOwnerAndJob({ timeZone });
    expect(await collectMail(owner, getMorning(job, 7))).toMatchObject([
      { subject: 'Add the run sheet for Hazel & Jun', text: expect.stringContaining('in 7 days') },
    ]);
  },
);

it('mails nothing before a reminder is due', async () => {
  const { owner, job } = await seedOwnerAndJob();
  expect(await collectMail(owner, getMorning(job, 7) - MINUTE_MS)).toEqual([]);
});

it('does not mail a reminder again on the next run', async () => {
  const { owner, job } = await seedOwnerAndJob();
  await collectMail(owner, getMorning(job, 1));
  expect(await collectMail(owner, getMorning(job, 1) + HOUR_MS)).toEqual([]);
});

it('treats a stored marker without a lease as sent', async () => {
  const { owner, job } = await seedOwnerAndJob();
  const fireAt = getMorning(job, 1);
  await getDatabase()
    .collection('sentReminders')
    .doc(hashText(`runSheetReminder:${job.id}:1:${fireAt}`))
    .set({ expiresAt: new Date(fireAt + DAY_MS) });
  expect(await collectMail(owner, fireAt + HOUR_MS)).toEqual([]);
});

it('mails a reminder once when two runs overlap', async () => {
  const { owner, job } = await seedOwnerAndJob();
  expect(await collectMail(owner, getMorning(job, 1), getMorning(job, 1))).toHaveLength(1);
});

it('mails on the next run after a failure', async () => {
  const { owner, job } = await seedOwnerAndJob();
  const failingService = { secrets: [], send: () => Promise.reject(new Error('SMTP is down')) };
  await expect(mailDueReminders(failingService, getMorning(job, 1))).rejects.toThrow();
  expect(await collectMail(owner, getMorning(job, 1) + HOUR_MS)).toHaveLength(1);
});

it('mails on the next run after a run that ended before its mail was sent', async () => {
  const { owner, job } = await seedOwnerAndJob();
  await new Promise<void>((onSend) => {
    const stalledService = { secrets: [], send: () => new Promise<void>(() => onSend()) };
    void mailDueReminders(stalledService, getMorning(job, 1));
  });
  expect(await collectMail(owner, getMorning(job, 1) + 30 * MINUTE_MS)).toHaveLength(1);
});

it('puts the reminders of one morning in one mail', async () => {
  const { owner, job } = await seedOwnerAndJob({ clientDetails: { clientName: 'Hazel' } });
  expect(await collectMail(owner, getMorning(job, 3))).toMatchObject([
    { text: expect.stringMatching(/Add the run sheet[^]*Message Hazel/) },
  ]);
});

it('mails no client reminder at the default time once it has been moved', async () => {
  const clientDetails = { clientReminderAt: 0 };
  const { owner, job } = await seedOwnerAndJob({ hasAppliedUpload: true, clientDetails });
  expect(await collectMail(owner, getMorning(job, 3))).toEqual([]);
});

it.each([
  { hasAppliedUpload: true },
  { deleted: true },
  { isRemovedFromCalendar: true },
  { hasPlaceholderDate: true },
])('mails no run sheet reminder for a job with %o', async (fields) => {
  const { owner, job } = await seedOwnerAndJob(fields);
  expect(await collectMail(owner, getMorning(job, 7))).toEqual([]);
});

it('mails nothing to an owner who turned the mail off', async () => {
  const { owner, job } = await seedOwnerAndJob({}, { isReminderMailEnabled: false });
  expect(await collectMail(owner, getMorning(job, 7))).toEqual([]);
});

it('mails no client reminder at its chosen time for a deleted job', async () => {
  const clientReminderAt = Date.parse('2099-01-01') + randomInt(300) * DAY_MS;
  const { owner } = await seedOwnerAndJob({ deleted: true, clientDetails: { clientReminderAt } });
  expect(await collectMail(owner, clientReminderAt)).toEqual([]);
});

it('mails the other reminders when one job has an unknown zone', async () => {
  const { owner, job } = await seedOwnerAndJob();
  const now = getMorning(job, 7);
  await seedJob(owner, { timeZone: 'Unknown/Zone', clientDetails: { clientReminderAt: now } });
  expect(await collectMail(owner, now)).toHaveLength(1);
});

it('delivers a client reminder at its chosen time from the scheduled function', async () => {
  const clientDetails = { clientName: 'Hazel', clientReminderAt: Date.now() - MINUTE_MS };
  const { owner } = await seedOwnerAndJob({ clientDetails });
  await runScheduledFunction('mailReminders');
  expect((await waitForMail(owner.email)).subject).toBe('Message Hazel');
});
