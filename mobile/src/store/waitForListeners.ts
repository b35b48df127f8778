import type { AccountState } from '../sync/AccountState';
import { waitForState } from '../sync/waitForState';
import type { SessionContext } from './SessionContext';

const LISTENER_TIMEOUT_MS = 10_000;

/**
 * Waits until the listeners have delivered a function's writes. It also resolves after a timeout,
 * because the function has succeeded either way.
 */
export async function waitForListeners(
  { account }: SessionContext,
  isDelivered: (state: AccountState) => boolean,
): Promise<void> {
  await waitForState(account, isDelivered, LISTENER_TIMEOUT_MS);
}
