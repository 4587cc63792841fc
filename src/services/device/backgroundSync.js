import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { syncInBackground } from '../notifications/syncInBackground';

const TASK_NAME = 'syncNotifications';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it from the entry point's top level: the system runs the task without mounting the app. */
export function registerBackgroundSync(services) {
  defineTask(TASK_NAME, async () => {
    try {
      await syncInBackground(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    console.warn(`Registering task ${TASK_NAME} failed`, error),
  );
}
