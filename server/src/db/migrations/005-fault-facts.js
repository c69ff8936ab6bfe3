import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

// A fault's first report is its row in `defects`. All that happens to it afterwards is a row of `fault_facts`, and the
// columns of `defects` that say how it stands are a cache of those.

const NEW_COLUMNS = [
  'worse boolean not null default false',
  'follows uuid',
  'revision integer not null default 1',
  'overdue boolean not null default false',
  'deferred_until text',
  'deferral_note text',
  'outcome text',
  'repaired_by text',
  'job_ref text',
  'duplicate_of uuid',
  'critical_spans json',
];

const SCHEMA = `
  create table fault_facts (
    id uuid primary key, defect_id uuid not null references defects (id) on delete cascade, seq integer not null,
    revision integer not null, kind text not null, at timestamptz not null, received_at timestamptz not null,
    member_id uuid, severity text, note text, until text, outcome text, repaired_by text, job_ref text, related_id uuid,
    photo_ids json, unique (defect_id, seq)
  );
  ${NEW_COLUMNS.map((column) => `alter table defects add column ${column}`).join(';')};
  update defects set outcome = 'repaired' where status = 'resolved';
  drop index defects_critical;
  create index defects_critical on defects (vehicle_id, resolved_at) where critical_spans is not null;
  drop index defects_repeated_by;
  create index defects_repeated_by on defects (driver_id, status, created_at, repeat_of) where repeat_of is not null;
  create index defects_repeated_on on defects (company_id, created_at) where repeat_of is not null;
  create index defects_following on defects (follows) where follows is not null;
  create index defects_deferred on defects (deferred_until) where deferred_until is not null and repeat_of is null`;

const BATCH = 500;
const rank = (severity) => ['minor', 'major', 'critical'].indexOf(severity);
const byArrival = (a, b) => a.received_at.localeCompare(b.received_at);

const OPEN = {
  status: 'open',
  acknowledged_at: null,
  acknowledged_by: null,
  resolved_at: null,
  resolved_by: null,
  resolution_note: null,
  outcome: null,
};

const spansOf = ({ reported_severity, created_at: from, description, shift_id }, until) =>
  reported_severity === 'critical' ? JSON.stringify([{ from, until, description, shift_id }]) : null;

const decision = (kind, at, member_id, more) =>
  at && { id: randomUUID(), kind, at, received_at: at, member_id, ...more };

/**
 * Replays a fault of 1.0.0, which knew a Worse report only by its higher severity. It filed one that arrived after the
 * repair as resolved, although nobody had seen it: each of those becomes an open fault of its own.
 */
function replay(root, repeats) {
  const fault = { severity: root.reported_severity, worst_description: root.description, revision: 1 };
  let worst = root;
  const [facts, changes] = [[], []];
  const arrivals = [
    ...repeats,
    decision('acknowledge', root.acknowledged_at, root.acknowledged_by),
    decision('resolve', root.resolved_at, root.resolved_by, { note: root.resolution_note, outcome: 'repaired' }),
  ];
  for (const arrival of arrivals.filter(Boolean).sort(byArrival)) {
    if (arrival.kind) {
      facts.push({ ...arrival, revision: fault.revision });
      continue;
    }
    const { id, created_at: at, received_at, driver_id: member_id, reported_severity: severity, description } = arrival;
    const worse = rank(severity) > rank(fault.severity);
    if (worse && root.resolved_at && received_at > root.resolved_at) {
      const critical_spans = spansOf(arrival, null);
      changes.push([id, { ...OPEN, worse, repeat_of: null, follows: root.id, critical_spans }]);
      continue;
    }
    if (worse) {
      Object.assign(fault, { severity, worst_description: description, revision: fault.revision + 1 });
      worst = arrival;
      changes.push([id, { worse }]);
    }
    const kind = worse ? 'worse' : 'still_there';
    const words = { severity, note: description, related_id: arrival.shift_id };
    facts.push({ id, kind, at, received_at, member_id, ...words, revision: fault.revision });
  }
  return { fault, facts, changes, critical_spans: spansOf(worst, root.resolved_at) };
}

const NOT_RECORDED = { note: 'Some time after the report. Who did so, and when, was not recorded.' };

/** 1.0.0 stored nothing of a second acknowledgement but that it cleared `worsened`, so it has no name or time. */
function lostAcknowledgement(root, facts) {
  const last = facts.findLast(({ kind }) => kind === 'worse' || kind === 'acknowledge');
  return root.status === 'acknowledged' && !root.worsened && last.kind === 'worse' && last;
}

async function convert(db, root, repeats) {
  const { fault, facts, changes, critical_spans } = replay(root, repeats);
  const unanswered = lostAcknowledgement(root, facts);
  if (unanswered)
    facts.push({ ...decision('acknowledge', unanswered.received_at, null, NOT_RECORDED), revision: fault.revision });
  const update = (change) => db.updateTable('defects').set(change);
  for (const [id, change] of changes) await update(change).where('id', '=', id).execute();
  if (root.worsened) {
    const worse = facts.find((fact) => fact.kind === 'worse' && fact.received_at >= root.acknowledged_at);
    const worseAt = worse?.received_at ?? root.acknowledged_at;
    await update(OPEN).where('repeat_of', '=', root.id).where('received_at', '>=', worseAt).execute();
  }
  const repeat_count = facts.filter((fact) => fact.severity).length;
  if (repeats.length > 0 || critical_spans) {
    await update({ ...fault, worsened: root.worsened })
      .where('repeat_of', '=', root.id)
      .execute();
    await update({ ...fault, repeat_count, critical_spans })
      .where('id', '=', root.id)
      .execute();
  }
  for (const [index, fact] of facts.entries()) {
    await db
      .insertInto('fault_facts')
      .values({ ...fact, defect_id: root.id, seq: index + 1 })
      .execute();
  }
}

async function convertAll(db) {
  const reports = db.selectFrom('defects').selectAll();
  const firstReports = reports.where('repeat_of', 'is', null).where('follows', 'is', null).orderBy('id').limit(BATCH);
  let roots = await firstReports.execute();
  while (roots.length > 0) {
    for (const root of roots) {
      const ofRoot = reports.where('repeat_of', '=', root.id).orderBy('created_at');
      await convert(db, root, root.repeat_count > 0 ? await ofRoot.execute() : []);
    }
    roots = await firstReports.where('id', '>', roots.at(-1).id).execute();
  }
}

export async function up(db) {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
  await convertAll(db);
}
