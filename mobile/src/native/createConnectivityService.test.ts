import { expect, it, vi } from 'vitest';
import { createConnectivityService } from './createConnectivityService';

const addEventListener = vi.hoisted(() => vi.fn());
const refresh = vi.hoisted(() => vi.fn());
vi.mock('@react-native-community/netinfo', () => ({ default: { addEventListener, refresh } }));

const lifecycle = { onForeground: vi.fn() };

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null): void {
  addEventListener.mock.lastCall?.[0]({ isConnected, isInternetReachable });
}

it('is online while the state is unknown', () => {
  const connectivity = createConnectivityService(lifecycle);
  emitState(null, null);
  expect(connectivity.isOnline()).toBe(true);
});

it('is offline on a network without internet access', () => {
  const connectivity = createConnectivityService(lifecycle);
  emitState(true, false);
  expect(connectivity.isOnline()).toBe(false);
});

it('notifies only when the result changes', () => {
  const listener = vi.fn();
  createConnectivityService(lifecycle).onChange(listener);
  emitState(true, false);
  emitState(false, false);
  emitState(true, true);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reads the network state again on a return to the foreground', () => {
  createConnectivityService(lifecycle);
  lifecycle.onForeground.mock.lastCall?.[0]();
  expect(refresh).toHaveBeenCalledOnce();
});
