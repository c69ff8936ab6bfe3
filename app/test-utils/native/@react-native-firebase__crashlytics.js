import { phoneState } from '../phoneState';

/** `linked` is whether the build holds Firebase's native code. `failure` makes its native calls reject. */
export const crashlytics = () =>
  phoneState('crashlytics', () => ({ linked: false, failure: null, attributes: {}, errors: [] }));

export function getCrashlytics() {
  if (!crashlytics().linked) throw new Error('Native module NativeRNFBTurboApp is not registered.');
  return crashlytics();
}

export async function setAttributes(instance, attributes) {
  if (instance.failure) throw instance.failure;
  if (Object.values(attributes).some((value) => typeof value !== 'string')) throw new Error('Values must be strings');
  Object.assign(instance.attributes, attributes);
}

export function recordError(instance, error) {
  if (error instanceof Error && !instance.failure) instance.errors.push(error);
}
