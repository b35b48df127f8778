import { defineSecret, defineString } from 'firebase-functions/params';
import { createSmtpMailService } from './createSmtpMailService';
import type { MailService } from './MailService';

export function createProductionMailService(): MailService {
  const url = defineSecret('SMTP_URL');
  const sender = defineString('MAIL_SENDER', { description: 'The From address of every mail' });
  return createSmtpMailService(() => ({ url: url.value(), sender: sender.value() }), [url]);
}
