import type { Secrets } from '../common/callables';
import type { MailService } from './MailService';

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
      await createTransport(url).sendMail({ ...mail, from: sender });
    },
  };
}
