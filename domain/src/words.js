import { LIMITS } from './limits.js';

/** Sentences that the app, the server and their tests all rely on, letter for letter. */
export const WORDS = Object.freeze({
  vehicleUnfit: 'Vehicle unfit: contact admin',
  vehicleInUse: 'Vehicle in use by another driver',
  noAccess: 'No access',
  noShifts: 'No shifts yet',
  offline: 'Offline',
  needsAttention: 'Needs attention',
  locationUnavailable: 'location unavailable',
  officeNotTold: 'Saved on this phone, office not told yet',
  importTooLarge: `An import takes a file of at most ${LIMITS.importBytes / 2 ** 20} MB. Save just the sheet, as CSV UTF-8.`,
  officeHasIt: 'Office has it',
  declaration: 'By submitting, I declare that I checked this vehicle myself and that my answers are true.',
  repairsDeclaration: 'I have reviewed the repairs listed.',
});

/** Why a shift did not start or a trailer did not join one, by the code that the API gives. */
export const SHIFT_REFUSALS = Object.freeze({
  vehicle_unfit: WORDS.vehicleUnfit,
  vehicle_archived: 'This vehicle has been archived. Choose another, or contact admin.',
  vehicle_towed: 'This is a trailer, so it has no shift of its own. Choose a vehicle to tow it.',
  driver_on_shift: 'You are already on a shift. End it before you start another.',
  vehicle_in_use: WORDS.vehicleInUse,
  prestart_used: 'This pre-start has already started a shift. Do a new pre-start.',
  prestart_expired: 'This pre-start is more than 12 hours old. Do a new pre-start.',
  prestart_superseded: 'The vehicle has been used since this pre-start. Do a new pre-start.',
  not_a_trailer: 'This vehicle is not a trailer, so it can’t be towed.',
  trailer_attached: 'This trailer is already on your shift.',
  too_many_trailers: 'A shift can tow at most 4 trailers. Drop one first.',
  shift_ended: 'This shift has ended, so it can take no trailer.',
});

export const SEVERITY_LABELS = Object.freeze({ minor: 'Minor', major: 'Major', critical: 'Critical' });

export const FLAG_LABELS = Object.freeze({
  rushed: 'Rushed',
  incomplete: 'Incomplete',
  clock: 'Phone clock wrong',
  conflict: 'Shifts clash',
  unfit_vehicle: 'Unfit vehicle driven',
  archived_vehicle: 'Archived vehicle driven',
  after_deactivation: 'Sent after deactivation',
  location_unavailable: WORDS.locationUnavailable,
});

export const ANSWER_LABELS = Object.freeze({ pass: 'Pass', fail: 'Fail', na: 'N/A' });

export const faultAlertWords = ({ registration, severity, description }) => ({
  title: `Fault: ${registration}`,
  body: `${SEVERITY_LABELS[severity]}: ${description}`,
});
