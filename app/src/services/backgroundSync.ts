import BackgroundFetch from 'react-native-background-fetch';

/**
 * Runs `task` when the system allows, at most every 15 minutes and for about
 * 30 seconds. Call it at the bundle's top level: Android also runs it with the
 * app closed, when no component is mounted. A browser needs no twin, since a
 * hidden tab goes on syncing.
 */
export function scheduleBackgroundSync(task: () => Promise<void>): void {
  const run = async (taskId: string): Promise<void> => {
    try {
      await task();
    } catch (error) {
      console.warn('Background sync failed', error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    run,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(() => {
    // Background App Refresh is switched off. The app syncs when it is next opened.
  });
}
