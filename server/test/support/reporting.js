import { randomUUID } from 'node:crypto';

import { MINUTE } from '#domain';

import { startFleet } from './fleet.js';

/**
 * Adds to a fleet `report(driver, fault, checkOptions)`, which fails the truck's mirrors a minute later, and an admin's
 * ways to decide on a defect at the revision that they were given it with.
 */
export function withReporting(fleet) {
  async function report(driver, fault, options) {
    fleet.clock.advance(MINUTE);
    return (await fleet.submit(driver, { faults: { Mirrors: fault }, shift: null, ...options })).defects[0];
  }
  const step = (admin, { id, revision }, status, resolution_note, more) =>
    admin.try.patch(`/defects/${id}`, { status, resolution_note, base_revision: revision, ...more });
  const addEvent = (admin, { id, revision }, kind, more) =>
    admin.try.post(`/defects/${id}/events`, {
      client_id: randomUUID(),
      kind,
      note: 'Looked at it',
      base_revision: revision,
      ...more,
    });
  const faultNow = ({ id }, reader = fleet.owner) => reader.get(`/defects/${id}`);
  return { ...fleet, report, step, addEvent, faultNow };
}

export const startReporting = async (t, options) => withReporting(await startFleet(t, options));

export const stepsOf = ({ timeline }) => timeline.map(({ step, who }) => `${step} ${who}`);

/** The steps that people took, without those that tell how admins were alerted. */
export const actionsOf = ({ timeline }) => stepsOf({ timeline: timeline.filter((step) => step.id) });
