export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Sizes and counts. Each sits well above real use; docs/limits.md lists them for operators. */
export const LIMITS = Object.freeze({
  name: 100,
  registration: 32,
  vehicleType: 50,
  section: 100,
  label: 200,
  hint: 300,
  unit: 20,
  reading: 9_999_999,
  description: 2000,
  note: 2000,
  templateItems: 500,
  odometer: 9_999_999,
  odometerJump: 2000,
  faultsPerAnswer: 100,
  repeatsPerFault: 2000,
  photosPerFault: 4,
  photoEdge: 1600,
  photoBytes: 10 * 1024 * 1024,
  pointsPerBatch: 1000,
  writesPerCheck: 500,
  pageSize: 30,
  countedRecords: 1000,
  importRows: 10_000,
  importBytes: 5 * 1024 * 1024,
  importUnpackedBytes: 40 * 1024 * 1024,
  historyChecks: 10_000,
  historyFaults: 2000,
  codeAttempts: 5,
  uploadRetries: 5,
});

/** Durations, in milliseconds. */
export const SPANS = Object.freeze({
  codeLife: 5 * MINUTE,
  codeResend: 30 * SECOND,
  signInLock: 15 * MINUTE,
  tokenLife: 90 * DAY,
  inviteLife: 7 * DAY,
  deactivationGrace: 48 * HOUR,
  requestTimeout: 20 * SECOND,
  shiftAnswerWait: 3 * SECOND,
  longestShift: 16 * HOUR,
  lateReading: 30 * DAY,
  sentWorkKept: 30 * DAY,
  sentPhotosKept: 7 * DAY,
  prestartLife: 12 * HOUR,
  draftLife: 12 * HOUR,
  rushedPerItem: 2 * SECOND,
  clockAhead: 5 * MINUTE,
  clockBehind: 90 * DAY,
});
