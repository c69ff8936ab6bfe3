import { randomUUID } from 'node:crypto';

import { groupDigits, isAdminRole, registrationKey } from '#domain';

import { CAPS } from '../db/caps.js';
import { asCaller } from '../db/locks.js';
import { insertRows, isAnyOf } from '../db/prepared.js';
import { newInvite, pendingInvites } from '../people/invites.js';

// For each kind, `compare` gives every row's `existing`, which is null for a new one, and what stands in their way.

const isNew = (row) => !row.existing;

/** A problem at the first of some new rows that the company has no room for. */
function overCap(things, count, rows) {
  const first = rows[Math.max(CAPS[things] - count, 0)];
  const message = `A company can have at most ${groupDigits(CAPS[things])} ${things}. There is no room from this line on.`;
  return first ? [{ line: first.line, message }] : [];
}

const ofCompany = (query, caller, columns) =>
  query.select(columns).where('company_id', '=', caller.company.id).execute();

const vehicles = {
  async compare(db, caller, read) {
    const fleet = await ofCompany(db.selectFrom('vehicles'), caller, ['registration_key', 'archived']);
    const states = new Map(fleet.map((each) => [each.registration_key, each.archived ? 'archived' : 'active']));
    const rows = read.map((row) => ({ ...row, existing: states.get(registrationKey(row.registration)) ?? null }));
    const problems = [
      ...overCap('active vehicles', fleet.filter(({ archived }) => !archived).length, rows.filter(isNew)),
      ...overCap('vehicles, counting archived ones', fleet.length, rows.filter(isNew)),
    ];
    return { rows, problems };
  },
  add: (tx, caller, rows) =>
    insertRows(
      tx,
      'vehicles',
      rows.map(({ registration, name, type, towed, meter }) => ({
        ...{ id: randomUUID(), company_id: caller.company.id, registration_key: registrationKey(registration) },
        ...{ registration, name, type, towed, meter, archived: false },
      })),
    ),
};

const revokeExpired = (tx, { companyId, phones }) =>
  tx
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('company_id', '=', companyId)
    .where('status', '=', 'pending')
    .where(isAnyOf(tx, 'phone', phones))
    .execute();

const NO_OWNERS = 'Nobody is invited as an owner. Make them an admin, and an owner once they have joined.';

const people = {
  /**
   * An old list must not let a leaver back in, so their number counts as already there. The limits on people are
   * checked as each accepts.
   */
  async compare(db, caller, read, now) {
    const members = await ofCompany(db.selectFrom('members'), caller, ['phone', 'role', 'active']);
    const invites = await ofCompany(pendingInvites(db, now), caller, ['phone']);
    const active = members.filter((member) => member.active);
    const as = (state, people) => people.map(({ phone }) => [phone, state]);
    const states = new Map([...as('deactivated', members), ...as('invited', invites), ...as('active', active)]);
    const rows = read.map((row) => ({ ...row, existing: states.get(row.phone) ?? null }));
    const added = rows.filter(isNew);
    const admins = (list) => list.filter(({ role }) => isAdminRole(role));
    const problems = [
      ...added.filter(({ role }) => role === 'owner').map(({ line }) => ({ line, message: NO_OWNERS })),
      ...overCap('pending invites', invites.length, added),
      ...overCap('owners and admins', admins(active).length, admins(added)),
    ];
    return { rows, problems };
  },
  async add(tx, caller, rows, now) {
    await revokeExpired(tx, { companyId: caller.company.id, phones: rows.map(({ phone }) => phone) });
    const invites = rows.map((row) => newInvite(caller, row, now));
    await insertRows(tx, 'invites', invites);
  },
};

const STORES = { vehicles, people };

/**
 * Adds what is new in a file that has been read, unless it has a problem or this is a dry run.
 * @param {'vehicles'|'people'} kind
 * @returns {Promise<{rows: object[], problems: object[], ignored_columns: string[], added: number}>}
 */
export async function storeRows({ db, clock, alerts }, caller, kind, read, { dry_run }) {
  const { compare, add } = STORES[kind];
  async function preview(on) {
    const { rows, problems } = await compare(on, caller, read.rows, clock.now());
    return { ...read, rows, problems: [...read.problems, ...problems].sort((a, b) => a.line - b.line), added: 0 };
  }
  if (dry_run) return preview(db);
  return asCaller(db, caller, async (tx) => {
    const result = await preview(tx);
    const rows = result.rows.filter(isNew);
    if (result.problems.length > 0 || rows.length === 0) return result;
    await add(tx, caller, rows, clock.now());
    tx.afterCommit(() => alerts.changed(caller.company.id));
    return { ...result, added: rows.length };
  });
}
