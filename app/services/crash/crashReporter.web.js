/** Crashlytics has no browser client. */
export const crashReporter = {
  identify: async () => {},
  record: async () => {},
};
