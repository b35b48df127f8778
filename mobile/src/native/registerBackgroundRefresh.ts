import NetInfo from '@react-native-community/netinfo';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { nativeHeadlessTask } from './specs/NativeHeadlessTask';

const REFRESH_TASK_KEY = 'CuelightRefresh';

/** Runs `refresh` whenever the system grants background time, at most every 15 minutes. */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      // A suspended app misses network changes, and a stale offline state would skip the sync.
      await Promise.allSettled([NetInfo.refresh()]);
      await refresh();
    } catch (error) {
      console.warn('Background refresh failed.', error);
    } finally {
      // The system reduces the background time of an app that leaves a task unfinished.
      BackgroundFetch.finish(taskId);
    }
  }

  // While the app is in the background, Android pauses timers, and with them `fetch` and
  // Firestore, unless a headless task is running.
  function startTask(taskId: string): void {
    if (nativeHeadlessTask) {
      nativeHeadlessTask.startTask(REFRESH_TASK_KEY, taskId);
    } else {
      void runTask(taskId);
    }
  }

  AppRegistry.registerHeadlessTask(REFRESH_TASK_KEY, () => (data) => runTask(data.taskId));

  // Android runs the library's headless task after the app was terminated or the phone was restarted.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  // No network is required, because a refresh also replenishes the pending alarms.
  BackgroundFetch.configure(
    { minimumFetchInterval: 15, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
    startTask,
    (taskId) => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => console.warn('Background refresh is unavailable.', error));
}
