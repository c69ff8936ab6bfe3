import { LIMITS, SHIFT_REFUSALS, WORDS } from '#domain';

/** A refusal that the API explains. Any other error is a fault of ours, and a 500. */
export class Problem extends Error {
  constructor(status, code, message, extra) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

/** @param {{fields?: Record<string, string>, retry_after_s?: number}} [extra] */
export const problem = (status, code, message, extra) => new Problem(status, code, message, extra);

const onField = (status, code, field, message) => problem(status, code, message, { fields: { [field]: message } });

const later = (code, seconds, message) => problem(429, code, message, { retry_after_s: Math.ceil(seconds) });

const noRoom = (message, retry_after_s = 600) => problem(507, 'storage_full', message, { retry_after_s });

/** Why a token no longer works, by the `reason` that its 401 gives. */
const SIGNED_OUT = {
  deactivated: 'Your access has been restored. Sign in again to carry on.',
  signed_out: 'This device was signed out by an admin, or from another of your devices.',
  number_changed: 'An admin changed your phone number. Sign in with the new one.',
  account_deleted: 'This account was deleted.',
  company_deleted: 'This company was deleted by its owner, with all its records.',
};

/** Every refusal that the API gives. */
export const problems = {
  invalid: (fields) => problem(400, 'invalid', Object.values(fields)[0], { fields }),
  wrongCode: () => onField(400, 'wrong_code', 'code', 'That code is not right. Check it and try again.'),
  codeExpired: () => onField(400, 'code_expired', 'code', 'That code has expired. Ask for a new one.'),

  notSignedIn: (reason, may_upload = false) =>
    problem(401, 'not_signed_in', SIGNED_OUT[reason] ?? 'Sign in to continue.', reason && { reason, may_upload }),
  signInAgain: () =>
    problem(403, 'sign_in_again', 'Sign out and sign in again first, to show that this number is still yours.'),
  notInvited: () => onField(403, 'sign_up_closed', 'phone', 'This number has no invite. Ask an admin to invite it.'),
  noNewCompanies: () => problem(403, 'sign_up_closed', 'This server takes no new companies. Ask whoever runs it.'),
  formerAdmin: () =>
    onField(403, 'no_access', 'phone', 'This number was a deactivated admin’s. Only an owner can invite it.'),
  noAccess: () => problem(403, 'no_access', WORDS.noAccess),
  deactivated: () => problem(403, 'deactivated', 'You no longer have access to this company. Ask an admin.'),
  notFound: (thing) => problem(404, 'not_found', `${thing} not found.`),

  clientIdTaken: () => onField(409, 'client_id_taken', 'client_id', 'This client_id belongs to another record.'),
  registrationTaken: () =>
    onField(409, 'registration_taken', 'registration', 'Another vehicle already has this registration.'),
  alreadyMember: () => onField(409, 'already_member', 'phone', 'This phone number is already in the company.'),
  numberReused: (name) =>
    problem(409, 'already_member', `${name} now has this phone number. Change one of their numbers first.`),
  inviteClosed: () =>
    problem(409, 'invite_closed', 'This invite has expired or was withdrawn. Ask an admin for a new one.'),
  inviteAccepted: () =>
    problem(409, 'invite_accepted', 'This invite was already accepted. Deactivate the person instead.'),
  accountDeleted: () => problem(409, 'account_deleted', 'This person deleted their account. Invite them again.'),
  lastOwner: (company) =>
    problem(409, 'last_owner', `${company} needs an owner. Make someone else an owner first, or delete the company.`),
  checklistChanged: () => problem(409, 'checklist_changed', 'Someone else changed this checklist after you opened it.'),
  neverPublished: () => problem(409, 'never_published', 'This checklist has no published version. Retire it instead.'),
  shiftEnded: () => problem(409, 'shift_ended', 'You have ended this shift. Ask an admin to correct its readings.'),
  othersPrestart: () => problem(403, 'no_access', 'Someone else did that pre-start. Check the vehicle yourself.'),
  trailerNotOnShift: () => problem(404, 'not_found', 'That trailer is not on this shift.'),
  shiftRefused: (reason) => problem(409, reason, SHIFT_REFUSALS[reason]),
  alreadyResolved: (name) => problem(409, 'already_resolved', `${name} has already resolved this fault.`),
  faultChanged: (now, changes) =>
    problem(409, 'fault_changed', `This fault has changed since you saw it. It is now ${now}`, { changes }),
  criticalNotDeferrable: () => problem(409, 'critical_not_deferrable', "A Critical fault can't be deferred."),
  backwardStep: (status) => problem(409, 'backward_step', `This fault is already ${status} and can't go back.`),
  tooManyPhotos: () =>
    onField(
      409,
      'too_many_photos',
      'photo',
      `A fault, answer or note can have at most ${LIMITS.photosPerFault} photos.`,
    ),
  full: (things, most) => problem(409, 'limit_reached', `A company can have at most ${most} ${things}.`),
  shiftFull: (things, most) => problem(409, 'limit_reached', `A shift can have at most ${most} ${things}.`),
  tooManyCompanies: (most) => problem(409, 'limit_reached', `A phone number can be in at most ${most} companies.`),

  tooLarge: (message) => problem(413, 'too_large', message),
  tooSoon: (seconds, message) => later('too_soon', seconds, message),
  locked: (seconds) => later('locked', seconds, `Too many wrong codes. Try again in ${Math.ceil(seconds / 60)} min.`),

  diskFull: () => noRoom('The server is short of disk space. This can be sent once it has room.'),
  quotaReached: () => noRoom('This company has used all its storage. This can be sent once it has more.'),
  tooManyUploads: () => noRoom('Many photos are waiting on the server. Send this one again shortly.', 30),
  unavailable: () => problem(503, 'unavailable', 'The server is not ready. Try again shortly.'),
  serverFault: () => problem(500, 'server_error', 'The server could not finish that. Try again shortly.'),
};
