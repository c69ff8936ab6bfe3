import { defineTask } from 'expo-task-manager';

import { crashReporter } from '../crash/crashReporter';
import { uploadWithoutApp } from '../outbox/pointUpload';
import { holdRuntime } from '../sharedRuntime';
import { TRACKING_TASK } from './fixSource';
import { pointStore } from './pointStore';
import { tracker } from './tracker';

/** Lets the store hear of the end too, or opening the app with no signal would start tracking again. */
async function catchUp() {
  const { starting, release } = holdRuntime();
  try {
    const runtime = await starting;
    await runtime.refresh();
    await runtime.sendNow();
  } finally {
    release();
  }
}

// The system may start the bundle for this task alone, with no React tree, and allow it only seconds. So it is defined
// on import, and it saves before it sends. It also runs, with no data, when the phone fails to get a fix.
defineTask(TRACKING_TASK, async ({ data }) => {
  const order = await tracker.record(data?.locations ?? []);
  if (!order || pointStore.hasListeners()) return;
  const isOver = await uploadWithoutApp(order);
  if (!isOver) return;
  await tracker.finish(order.shiftId);
  await catchUp().catch(crashReporter.record);
});
