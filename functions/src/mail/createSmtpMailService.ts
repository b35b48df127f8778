import type { Secrets } from '../common/callables';
import type { MailService } from './MailService';

/** Nodemailer waits minutes by default, which is longer than a callable function runs. */
const TIMEOUT_MS = 15_000;
const TIMEOUTS = {
  dnsTimeout: TIMEOUT_MS,
  connectionTimeout: TIMEOUT_MS,
  greetingTimeout: TIMEOUT_MS,
  socketTimeout: TIMEOUT_MS,
};

interface SmtpSettings {
  url: string;
  sender: string;
}

/** `getSettings` runs at send time, because secrets have no value while functions load. */
export function createSmtpMailService(
  getSettings: () => SmtpSettings,
  secrets: Secrets = [],
): MailService {
  return {
    secrets,
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const { url, sender } = getSettings();
      await createTransport({ url, ...TIMEOUTS }).sendMail({ ...mail, from: sender });
    },
  };
}
