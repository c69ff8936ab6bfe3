import { isAdminRole } from '#domain';

import { problems } from '../core/problems.js';

export const isAdmin = (caller) => isAdminRole(caller.member.role);

/** The record, if it is in the caller's company. Another company's is no different from none. */
export function inOwnCompany(caller, record, thing) {
  if (record?.company_id !== caller.company.id) throw problems.notFound(thing);
  return record;
}

/** The record, if the caller made it. */
export function ownRecord(caller, record, thing) {
  if (inOwnCompany(caller, record, thing).driver_id !== caller.member.id) throw problems.noAccess();
  return record;
}

/** The record, if the caller made it or is an admin. */
export const readableRecord = (caller, record, thing) =>
  (isAdmin(caller) ? inOwnCompany : ownRecord)(caller, record, thing);
