import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Firebase throws on import in a build without it, so it loads on first use. A report must never become an error. */
async function withCrashlytics(send) {
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return;
  try {
    const firebase = require('@react-native-firebase/crashlytics');
    await send(firebase, firebase.getCrashlytics());
  } catch {
    // The report is dropped.
  }
}

export const crashReporter = {
  /** Names who later reports are about. Call it at launch, signed in or not: it also starts catching uncaught errors. */
  identify: ({ memberId, companyId } = {}) =>
    withCrashlytics(({ setAttributes }, crashlytics) =>
      setAttributes(crashlytics, { member_id: memberId ?? '', company_id: companyId ?? '' }),
    ),

  /** Reports an error that the app survived. */
  record: (error) =>
    withCrashlytics(({ recordError }, crashlytics) =>
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
    ),
};
