import type { Secrets } from '../common/callables';

/** Plain text only, so that a user's text cannot become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailService {
  /** The secrets that a function must bind to call `send`. */
  secrets: Secrets;
  send(mail: Mail): Promise<void>;
}
