import { PRESTART_STATUSES } from '#domain';

import { defectsOf } from '../defects/queries.js';
import { lister } from '../records/listing.js';
import { selectPrestarts } from '../records/prestarts.js';
import { companyNameOn, presentRecord } from '../records/queries.js';
import { shiftsByPrestart } from '../shifts/queries.js';
import { itemsWithAnswers, presentAnswer } from './answers.js';

/** Drafts stay on the phone. */
const STORED_STATUSES = PRESTART_STATUSES.filter((status) => status !== 'draft');

export const presentPrestart = (row, shift = null) =>
  presentRecord(row, {
    template_id: row.template_id,
    template_version: row.template_version,
    template_name: row.template_name,
    odometer: row.odometer,
    meter: row.meter,
    towed: row.towed,
    status: row.status,
    fault_count: row.fault_count,
    worst_severity: row.worst_severity,
    started_at: row.started_at,
    submitted_at: row.submitted_at,
    duration_ms: row.duration_ms,
    shift_refused: row.shift_refused,
    shift,
  });

/** A stored pre-start with its shift as it is now, and its faults as they were reported. */
export async function withOutcome(db, row) {
  const shifts = await shiftsByPrestart(db, [row.id]);
  return { prestart: presentPrestart(row, shifts.get(row.id)), defects: await defectsOf(db, 'prestart_id', row.id) };
}

export async function describePrestart(db, row) {
  const { prestart, defects } = await withOutcome(db, row);
  const items = await itemsWithAnswers(db, row);
  return {
    ...prestart,
    company_name: await companyNameOn(db, 'prestarts', row.id),
    declared: row.declared,
    answers: items.filter((item) => item.value).map(presentAnswer),
    unanswered: items.filter((item) => !item.value),
    defects,
    repairs_seen: row.repairs_seen,
    repairs_signed: row.repairs_signed,
  };
}

const list = lister({ table: 'prestarts', date: 'submitted_at', select: selectPrestarts });

const statusesOf = ({ status }) => (status ? [status] : STORED_STATUSES);

export const countPrestarts = (db, caller, filters) =>
  list.count(db, caller, filters, { statuses: statusesOf(filters) });

export async function listPrestarts(db, caller, filters, size) {
  const page = await list.page(db, caller, filters, { statuses: statusesOf(filters), size });
  const shifts = await shiftsByPrestart(
    db,
    page.items.map((row) => row.id),
  );
  return { ...page, items: page.items.map((row) => presentPrestart(row, shifts.get(row.id))) };
}
