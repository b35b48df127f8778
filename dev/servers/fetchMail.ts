import { getServerUrl, type Backend } from '../backend/addresses';
import type { ReceivedMail } from './ReceivedMail';

/** Returns the mail to `address`, or to anyone if it is omitted, oldest first. */
export async function fetchMail(backend: Backend, address?: string): Promise<ReceivedMail[]> {
  const query = address === undefined ? '' : `?to=${encodeURIComponent(address)}`;
  const response = await fetch(`${getServerUrl('inbox', backend)}/${query}`);
  return (await response.json()) as ReceivedMail[];
}
