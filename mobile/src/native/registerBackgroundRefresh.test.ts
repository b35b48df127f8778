import { beforeEach, expect, it, vi } from 'vitest';
import { registerBackgroundRefresh } from './registerBackgroundRefresh';

const backgroundFetch = vi.hoisted(() => ({
  configure: vi.fn(async (_options: object, _onEvent: (taskId: string) => void) => 2),
  registerHeadlessTask: vi.fn(),
  finish: vi.fn(),
}));
const appRegistry = vi.hoisted(() => ({ registerHeadlessTask: vi.fn() }));
const spec = vi.hoisted((): { nativeHeadlessTask: object | null } => ({
  nativeHeadlessTask: null,
}));
const netInfo = vi.hoisted(() => ({ refresh: vi.fn() }));
vi.mock('@react-native-community/netinfo', () => ({ default: netInfo }));
vi.mock('react-native', () => ({ AppRegistry: appRegistry }));
vi.mock('./specs/NativeHeadlessTask', () => spec);
vi.mock('react-native-background-fetch', () => ({ default: backgroundFetch }));

const refresh = vi.fn(async () => {});

async function runHeadlessTask(timeout: boolean): Promise<void> {
  await backgroundFetch.registerHeadlessTask.mock.lastCall?.[0]({ taskId: 'task', timeout });
}

beforeEach(() => {
  vi.resetAllMocks();
  spec.nativeHeadlessTask = null;
  registerBackgroundRefresh(refresh);
});

it('finishes a background task only after the refresh', async () => {
  backgroundFetch.configure.mock.lastCall?.[1]('task');
  expect(backgroundFetch.finish).not.toHaveBeenCalled();
  await vi.waitFor(() => expect(backgroundFetch.finish).toHaveBeenCalledWith('task'));
});

it('moves a background task into a headless task on Android', async () => {
  const startTask = vi.fn();
  spec.nativeHeadlessTask = { startTask };
  const [taskKey, getTask] = appRegistry.registerHeadlessTask.mock.lastCall ?? [];
  backgroundFetch.configure.mock.lastCall?.[1]('task');
  expect(startTask).toHaveBeenCalledWith(taskKey, 'task');
  await getTask()({ taskId: 'task' });
  expect(refresh).toHaveBeenCalledOnce();
});

it('refreshes after the app was terminated', async () => {
  await runHeadlessTask(false);
  expect(refresh).toHaveBeenCalledOnce();
});

it('reads the network state before the refresh', async () => {
  await runHeadlessTask(false);
  expect(netInfo.refresh).toHaveBeenCalledBefore(refresh);
});

it('finishes the task when the refresh fails', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  refresh.mockRejectedValue(new Error('Offline'));
  await runHeadlessTask(false);
  expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
});

it('finishes a timed-out task without another refresh', async () => {
  await runHeadlessTask(true);
  expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
  expect(refresh).not.toHaveBeenCalled();
});
