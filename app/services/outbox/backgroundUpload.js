import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { crashReporter } from '../crash/crashReporter';
import { holdRuntime } from '../sharedRuntime';

export const UPLOAD_TASK = 'send-queued-work';

// A driver who finds a truck unfit out of signal starts no shift, so nothing else keeps the app running. The system
// runs this when it has a network, at times of its own choosing and no more often than every 15 minutes.
defineTask(UPLOAD_TASK, async () => {
  const { starting, release } = holdRuntime();
  try {
    await (await starting).sendNow();
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    release();
  }
});

registerTaskAsync(UPLOAD_TASK, { minimumInterval: 15 }).catch(crashReporter.record);
