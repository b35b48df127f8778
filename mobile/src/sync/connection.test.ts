import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createConnection, RECONNECT_DELAYS, type Connection } from './connection';

const { firstDelayMs } = RECONNECT_DELAYS;
let connection: Connection;
let networkChanges: boolean[];

beforeEach(() => {
  vi.useFakeTimers();
  networkChanges = [];
  connection = createConnection({
    setNetworkEnabled: async (isEnabled) => void networkChanges.push(isEnabled),
  });
  connection.setEnabled(true);
  networkChanges.length = 0;
});
afterEach(() => vi.useRealTimers());

it.each(['connecting', 'failed'] as const)(
  'replaces a connection whose listeners stay %s',
  (status) => {
    connection.setListenerStatus(status);
    vi.advanceTimersByTime(firstDelayMs);
    expect(networkChanges).toEqual([false, true]);
  },
);

it('waits twice as long before replacing it again', () => {
  vi.advanceTimersByTime(3 * firstDelayMs - 1);
  expect(networkChanges).toHaveLength(2);
  vi.advanceTimersByTime(1);
  expect(networkChanges).toHaveLength(4);
});

it('does not replace a live connection', () => {
  connection.setListenerStatus('live');
  vi.runAllTimers();
  expect(networkChanges).toEqual([]);
});

it('does not reconnect while the phone is offline', () => {
  connection.setEnabled(false);
  vi.runAllTimers();
  expect(networkChanges).toEqual([false]);
});
