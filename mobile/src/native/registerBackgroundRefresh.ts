import BackgroundFetch from 'react-native-background-fetch';

/** Runs `refresh` whenever the system grants background time, at most every 15 minutes. */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await refresh();
    } catch (error) {
      console.warn('Background refresh failed.', error);
    } finally {
      // The system reduces the background time of an app that leaves a task unfinished.
      BackgroundFetch.finish(taskId);
    }
  }

  // Android runs the headless task after the app was terminated or the phone was restarted.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  // No network is required, because a refresh also replenishes the pending alarms.
  BackgroundFetch.configure(
    { minimumFetchInterval: 15, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
    (taskId) => void runTask(taskId),
    (taskId) => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => console.warn('Background refresh is unavailable.', error));
}
