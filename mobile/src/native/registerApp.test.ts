import { beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';
import type { Services } from '../services/Services';
import { registerApp } from './registerApp';

const mocks = vi.hoisted(() => ({
  cancelAllAlarms: vi.fn(async () => {}),
  registerBackgroundRefresh: vi.fn(),
  registerComponent: vi.fn(),
  startRuntime: vi.fn(),
}));
vi.mock('react-native', () => ({ AppRegistry: mocks }));
vi.mock('../App', () => ({}));
vi.mock('../store/startRuntime', () => mocks);
vi.mock('./push/cancelAllAlarms', () => mocks);
vi.mock('./registerBackgroundRefresh', () => mocks);

function launchApp(uid: string | null) {
  const runtime = { store: createStore(() => ({ preferences: { uid } })), refresh: vi.fn() };
  mocks.startRuntime.mockReturnValue(runtime);
  registerApp({} as Services);
  return runtime;
}

beforeEach(() => vi.resetAllMocks());

it('registers the component name that the phone projects load', () => {
  launchApp(null);
  expect(mocks.registerComponent).toHaveBeenCalledWith('Cuelight', expect.any(Function));
});

it('refreshes in the background without a rendered component', () => {
  const runtime = launchApp('amara');
  mocks.registerBackgroundRefresh.mock.lastCall?.[0]();
  expect(runtime.refresh).toHaveBeenCalledOnce();
});

it.each([
  { change: 'a sign-out', uid: null },
  { change: 'another account’s sign-in', uid: 'theo' },
])('cancels every alarm after $change', ({ uid }) => {
  launchApp('amara').store.setState({ preferences: { uid } });
  expect(mocks.cancelAllAlarms).toHaveBeenCalledOnce();
});

it('cancels no alarm when the stored account opens', () => {
  launchApp(null).store.setState({ preferences: { uid: 'amara' } });
  expect(mocks.cancelAllAlarms).not.toHaveBeenCalled();
});
