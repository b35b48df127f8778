import { BACKENDS } from '../../dev/backend/addresses';
import { fetchMail } from '../../dev/servers/fetchMail';
import type { ReceivedMail } from '../../dev/servers/ReceivedMail';
import { waitUntil } from './waitUntil';

export function listMail(address: string): Promise<ReceivedMail[]> {
  return fetchMail(BACKENDS.test, address);
}

/** Resolves to the latest mail to `address`, as soon as there is one. */
export function waitForMail(address: string): Promise<ReceivedMail> {
  return waitUntil(async () => (await listMail(address)).at(-1));
}
