import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {reportCrash} from '../crashes/reporting';

const TASK = 'fetch-notifications';
const MINIMUM_MINUTES = 60;

/** Call as the app loads: the system starts it with no screen to run this. */
export function runInBackground(task: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await task();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK, {minimumInterval: MINIMUM_MINUTES}).catch(
    reportCrash,
  );
}
