import { DAY_MS, userSchema, type Reminder } from '@cuelight/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import createLimiter from 'p-limit';
import { getUserReference } from '../common/documents';
import { getAdminAuth, getDatabase } from '../common/firebaseAdmin';
import { hashText } from '../common/hashText';
import type { Mail, MailService } from '../mail/MailService';
import { findDueReminders } from './findDueReminders';

/** SMTP servers limit concurrent connections. */
const CONCURRENT_MAIL_COUNT = 5;

/** A reminder that is moved to another time is a new one. The hash leaves no id after a deletion. */
function getMarkerReference({ id, fireAt }: Reminder): DocumentReference {
  return getDatabase()
    .collection('sentReminders')
    .doc(hashText(`${id}:${fireAt}`));
}

/** Marks the unsent reminders as sent and returns them, so that overlapping runs cannot both mail one. */
function claimReminders(reminders: readonly Reminder[]): Promise<Reminder[]> {
  return getDatabase().runTransaction(async (transaction) => {
    const markers = await transaction.getAll(...reminders.map(getMarkerReference));
    const unsentReminders = reminders.filter((_reminder, index) => !markers[index]?.exists);
    for (const reminder of unsentReminders) {
      const expiresAt = Timestamp.fromMillis(reminder.fireAt + DAY_MS);
      transaction.create(getMarkerReference(reminder), { expiresAt });
    }
    return unsentReminders;
  });
}

async function findRecipient(uid: string): Promise<string | null> {
  const snapshot = await getUserReference(uid).get();
  if (!snapshot.exists || !userSchema.parse(snapshot.data()).isReminderMailEnabled) return null;
  const { users } = await getAdminAuth().getUsers([{ uid }]);
  return users[0]?.email ?? null;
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

async function mailOwner(mail: MailService, uid: string, reminders: Reminder[]): Promise<void> {
  const recipient = await findRecipient(uid);
  if (recipient === null) return;
  const claimedReminders = await claimReminders(reminders);
  if (claimedReminders.length === 0) return;
  try {
    await mail.send(buildMail(recipient, claimedReminders));
  } catch (error) {
    await Promise.all(claimedReminders.map((reminder) => getMarkerReference(reminder).delete()));
    throw error;
  }
}

/** Sends each owner one mail of their due reminders. It rejects only after trying every owner. */
export async function mailDueReminders(mail: MailService, now: number): Promise<void> {
  const remindersByOwnerId = new Map<string, Reminder[]>();
  for (const reminder of await findDueReminders(now)) {
    const { ownerId } = reminder;
    remindersByOwnerId.set(ownerId, [...(remindersByOwnerId.get(ownerId) ?? []), reminder]);
  }
  const limit = createLimiter(CONCURRENT_MAIL_COUNT);
  const results = await Promise.allSettled(
    [...remindersByOwnerId].map(([uid, reminders]) => limit(mailOwner, mail, uid, reminders)),
  );
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `Failed to mail ${errors.length} of ${results.length} owners`);
  }
}
