import { problems } from '../core/problems.js';

/** PostgreSQL names the index that was broken, and SQLite its columns. */
const RULES = [
  ['shifts_one_active_a_driver', 'shifts.driver_id', () => problems.shiftRefused('driver_on_shift')],
  ['shifts_one_active_a_vehicle', 'shifts.vehicle_id', () => problems.shiftRefused('vehicle_in_use')],
  ['vehicles_registration', 'vehicles.registration_key', problems.registrationTaken],
];

const UNIQUE_CODES = ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

const FOREIGN_KEY_CODES = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

/**
 * A broken constraint as the refusal that it means; any other error as it is. Unlisted unique rules are all on ids,
 * and a parent row goes missing only when its company or account was deleted while the request waited.
 */
export function asProblem(error) {
  if (FOREIGN_KEY_CODES.includes(error?.code)) return problems.notFound('That company or account');
  if (!UNIQUE_CODES.includes(error?.code)) return error;
  const rule = RULES.find(([index, column]) => error.constraint === index || error.message.endsWith(column));
  return rule ? rule[2]() : problems.clientIdTaken();
}

/** A deadlock, or a wait for a lock that timed out. */
export const isLockFailure = (error) => ['40P01', '55P03'].includes(error?.code);

export const isDiskFull = (error) => ['53100', 'SQLITE_FULL'].includes(error?.code);

/** Connection loss, shutdown, time-outs and lack of resources in PostgreSQL; a full, busy or failing disk in SQLite. */
const OUTAGE_CODE =
  /^(08|25P03|53|55P03|57P|SQLITE_(FULL|BUSY|IOERR|READONLY|CANTOPEN)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND)/;
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

export const isOutage = (error) => OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
