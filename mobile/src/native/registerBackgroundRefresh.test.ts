import { beforeEach, expect, it, vi } from 'vitest';
import { registerBackgroundRefresh } from './registerBackgroundRefresh';

const backgroundFetch = vi.hoisted(() => ({
  configure: vi.fn(async (_options: object, _onEvent: (taskId: string) => void) => 2),
  registerHeadlessTask: vi.fn(),
  finish: vi.fn(),
}));
vi.mock('react-native-background-fetch', () => ({ default: backgroundFetch }));

const refresh = vi.fn(async () => {});

async function runHeadlessTask(timeout: boolean): Promise<void> {
  await backgroundFetch.registerHeadlessTask.mock.lastCall?.[0]({ taskId: 'task', timeout });
}

beforeEach(() => {
  vi.resetAllMocks();
  registerBackgroundRefresh(refresh);
});

it('finishes a background task only after the refresh', async () => {
  backgroundFetch.configure.mock.lastCall?.[1]('task');
  expect(backgroundFetch.finish).not.toHaveBeenCalled();
  await vi.waitFor(() => expect(backgroundFetch.finish).toHaveBeenCalledWith('task'));
});

it('refreshes in a headless task', async () => {
  await runHeadlessTask(false);
  expect(refresh).toHaveBeenCalledOnce();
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
