import type { Secrets } from '../common/callables';

export interface CalendarSettings {
  tokenUrl: string;
  revokeUrl: string;
  rootUrl: string;
  /** The OAuth web client that the app names when it asks for consent. */
  clientId: string;
  clientSecret: string;
  /** 32 bytes in base64, which encrypt the refresh tokens. */
  encryptionKey: string;
}

export interface CalendarServices {
  /** Secrets are readable only while a function runs. */
  getSettings(): CalendarSettings;
  secrets: Secrets;
}
