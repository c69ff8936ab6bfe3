import { holdRuntime } from '../../services/sharedRuntime';

/** Runs the app with no screens, on the phone's own adapters, and then closes it. */
export async function withApp(act) {
  const { starting, release } = holdRuntime();
  const app = await starting;
  try {
    return await act(app);
  } finally {
    release();
    // It stops once its start has been awaited again.
    await starting;
  }
}
