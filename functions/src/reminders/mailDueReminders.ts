import { userSchema, type Reminder } from '@cuelight/domain';
import pLimit from 'p-limit';
import { findAuthUser } from '../account/findAuthUser';
import { getUserReference } from '../common/documents';
import type { Mail, MailService } from '../mail/MailService';
import { findDueReminders } from './findDueReminders';
import { claimReminders, markSent } from './reminderMarkers';

/** SMTP servers limit concurrent connections. */
const CONCURRENT_MAIL_COUNT = 5;

async function findRecipient(uid: string): Promise<string | null> {
  const snapshot = await getUserReference(uid).get();
  if (!snapshot.exists || !userSchema.parse(snapshot.data()).isReminderMailEnabled) return null;
  return (await findAuthUser({ uid }))?.email ?? null;
}

function buildMail(to: string, reminders: readonly Reminder[]): Mail {
  const [firstTitle = '', ...otherTitles] = reminders.map(({ title }) => title);
  return {
    to,
    subject:
      otherTitles.length === 0 ? firstTitle : `${firstTitle}, and ${otherTitles.length} more`,
    text: [
      ...reminders.map(({ title, body }) => `${title}\n${body}`),
      'To stop these emails, turn off reminder emails in Cuelight’s Settings.',
    ].join('\n\n'),
  };
}

async function mailOwner(
  mail: MailService,
  uid: string,
  reminders: Reminder[],
  now: number,
): Promise<void> {
  const recipient = await findRecipient(uid);
  if (recipient === null) return;
  const claimedReminders = await claimReminders(reminders, now);
  if (claimedReminders.length === 0) return;
  await mail.send(buildMail(recipient, claimedReminders));
  await markSent(claimedReminders);
}

/** Sends each owner one mail of their due reminders. It rejects only after trying every owner. */
export async function mailDueReminders(mail: MailService, now: number): Promise<void> {
  const remindersByOwnerId = new Map<string, Reminder[]>();
  for (const reminder of await findDueReminders(now)) {
    const { ownerId } = reminder;
    remindersByOwnerId.set(ownerId, [...(remindersByOwnerId.get(ownerId) ?? []), reminder]);
  }
  const limit = pLimit(CONCURRENT_MAIL_COUNT);
  const results = await Promise.allSettled(
    [...remindersByOwnerId].map(([uid, reminders]) => limit(mailOwner, mail, uid, reminders, now)),
  );
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `Failed to mail ${errors.length} of ${results.length} owners`);
  }
}
