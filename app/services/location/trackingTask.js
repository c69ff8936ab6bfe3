import { defineTask } from 'expo-task-manager';

import { uploadWithoutApp } from '../offline/pointUpload';
import { TRACKING_TASK } from './fixSource';
import { pointStore } from './pointStore';
import { tracker } from './tracker';

// The system may start the bundle for this task alone, with no React tree, and allow it only seconds. So it is defined
// on import, and it saves before it sends. It also runs, with no data, when the phone fails to get a fix.
defineTask(TRACKING_TASK, async ({ data }) => {
  const order = await tracker.record(data?.locations ?? []);
  if (order && !pointStore.hasListeners()) await uploadWithoutApp(order);
});
