import { backoffMs, MINUTE, SECOND } from '@prestart/domain';
import { defineTask } from 'expo-task-manager';

import { crashReporter } from '../crash/crashReporter';
import { uploadWithoutApp } from '../outbox/pointUpload';
import { holdRuntime } from '../sharedRuntime';
import { fixSource, TRACKING_TASK } from './fixSource';
import { pointStore } from './pointStore';
import { reopenReminder } from './reopenReminder';
import { tracker } from './tracker';

// Android 16 stops running the task, and so saving fixes, once it has used up its quota of time.
const UPLOAD_FOR = 3 * SECOND;
const BACKOFF = { first: MINUTE, longest: 5 * MINUTE, jitter: 0 };

/** Uploads unless a failure has paused that. The pause is stored, since each run may have a new JavaScript context. */
async function upload({ uploadPause: pause, ...order }) {
  const from = Date.now();
  if (pause && from >= pause.from && from < pause.from + backoffMs(pause.failures - 1, BACKOFF))
    return { isOver: false };
  const outcome = await uploadWithoutApp(order, UPLOAD_FOR);
  const uploadPause = outcome.sentAny ? undefined : { from, failures: (pause?.failures ?? 0) + 1 };
  if (uploadPause !== pause) await tracker.note(order.shiftId, { uploadPause });
  return outcome;
}

async function remindIfSparse({ shiftId, reminded }) {
  if (reminded || !(await fixSource.lacksService())) return;
  await reopenReminder.show();
  await tracker.note(shiftId, { reminded: true });
}

/** Records the end in the store too, or opening the app with no signal would start tracking again. */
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
  if (!order) return;
  await remindIfSparse(order).catch(crashReporter.record);
  if (pointStore.hasListeners()) return;
  const { isOver } = await upload(order);
  if (!isOver) return;
  await tracker.finish(order.shiftId);
  await catchUp().catch(crashReporter.record);
});
