import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';
import { mailDueReminders } from './mailDueReminders';

export function createReminderFunctions({ mail }: FunctionServices): FunctionExports {
  return {
    // Twice an hour, because 09:00 is on the half hour of UTC in zones such as Adelaide's.
    mailReminders: onSchedule(
      { schedule: '0,30 * * * *', timeZone: 'UTC', timeoutSeconds: 540, secrets: mail.secrets },
      () => mailDueReminders(mail, Date.now()),
    ),
  };
}
