import {
  everyTrailerOf,
  FLAG_LABELS,
  hasMeter,
  HOUR,
  meterUnit,
  OUTCOME_LABELS,
  SEVERITY_LABELS,
  SHIFT_REFUSALS,
  shiftNotes,
  shownStatus,
  stepTitle,
} from '#domain';

import { isAnyOf, preparedByShape } from '../db/prepared.js';
import { selectFacts } from '../defects/facts.js';
import { countDefects, listDefects } from '../defects/list.js';
import { presentStep } from '../defects/timeline.js';
import { countPrestarts, listPrestarts } from '../prestarts/queries.js';
import { countShifts, listShifts } from '../shifts/queries.js';

// The three lists as spreadsheets. Each column is a heading and `(record, when)`, where `when` words a time.

const queryOfShape = preparedByShape();

const ROWS_AT_ONCE = 1000;
/** More than a cell can show, however short they are. */
const MOST_REPORTS = 4000;

/**
 * Gives each record its `details`: the rows of `select` whose `column` is its id. Records that have too many between them
 * come in several parts.
 */
const withRows = (column, select) =>
  async function* inParts(db, records) {
    const rowsOf = (builder, p) => select(builder).where(isAnyOf(builder, column, p.ids));
    const keysOf = (builder, p) =>
      rowsOf(builder, p)
        .clearSelect()
        .clearOrderBy()
        .select(column)
        .limit(ROWS_AT_ONCE + 1);
    const ids = records.map(({ id }) => id);
    if (ids.length > 1 && (await queryOfShape(`${column} keys`, keysOf)(db, { ids })).length > ROWS_AT_ONCE) {
      const half = Math.ceil(records.length / 2);
      yield* inParts(db, records.slice(0, half));
      return yield* inParts(db, records.slice(half));
    }
    const details = new Map(ids.map((id) => [id, []]));
    for (const row of await queryOfShape(column, rowsOf)(db, { ids })) details.get(row[column]).push(row);
    yield records.map((record) => ({ ...record, details: details.get(record.id) }));
  };

const withReports = (column) =>
  withRows(column, (db) =>
    db
      .selectFrom('defects')
      .select([column, 'item_label', 'reported_severity', 'description'])
      .orderBy('created_at')
      .orderBy('position')
      .limit(MOST_REPORTS),
  );

const capitalised = (status) => status[0].toUpperCase() + status.slice(1).replace('_', '-');
const rounded = (number) => Math.round(number * 100) / 100;
const joined = (parts, separator) => parts.filter(Boolean).join(separator);
const flagsOf = (flags) => flags.map((flag) => FLAG_LABELS[flag] ?? flag).join(', ');

const reportsOf = ({ details }) =>
  details
    .map((report) => joined([SEVERITY_LABELS[report.reported_severity], report.item_label, report.description], ': '))
    .join('\n');

const WHO_AND_WHAT = {
  Driver: (record) => record.driver_name,
  Registration: (record) => record.registration,
  Vehicle: (record) => record.vehicle_name,
};

const prestarts = {
  read: listPrestarts,
  count: countPrestarts,
  withDetails: withReports('prestart_id'),
  columns: {
    Submitted: (check, when) => when(check.submitted_at),
    ...WHO_AND_WHAT,
    Result: (check) => capitalised(check.status),
    Faults: (check) => check.fault_count,
    'Worst severity': (check) => SEVERITY_LABELS[check.worst_severity],
    'Faults reported': reportsOf,
    Reading: (check) => check.odometer,
    Unit: (check) => meterUnit(check.meter),
    Checklist: (check) => check.template_name,
    Version: (check) => check.template_version,
    'Minutes taken': (check) => rounded(check.duration_ms / 60_000),
    'Shift start': (check, when) => when(check.shift?.start_at),
    'Why no shift': (check) => (check.shift ? null : SHIFT_REFUSALS[check.shift_refused]),
    Flags: (check) => flagsOf(check.flags),
    'Reached the office': (check, when) => when(check.received_at),
  },
};

const distanceOf = ({ meter, start_odometer: start, end_odometer: end }) =>
  hasMeter(meter) && start != null && end != null ? end - start : null;

const shifts = {
  read: listShifts,
  count: countShifts,
  withDetails: withReports('shift_id'),
  columns: {
    Start: (shift, when) => when(shift.start_at),
    End: (shift, when) => when(shift.end_at),
    Hours: ({ start_at, end_at }) => end_at && rounded((Date.parse(end_at) - Date.parse(start_at)) / HOUR),
    ...WHO_AND_WHAT,
    Trailers: (shift) =>
      joined(
        everyTrailerOf(shift).map((trailer) => trailer.registration),
        ', ',
      ),
    Status: (shift) => capitalised(shownStatus(shift)),
    'Start reading': (shift) => shift.start_odometer,
    'End reading': (shift) => shift.end_odometer,
    Distance: (shift) => (shift.meter === 'hours' ? null : distanceOf(shift)),
    'Meter hours': (shift) => (shift.meter === 'hours' ? distanceOf(shift) : null),
    Unit: (shift) => meterUnit(shift.meter),
    Flags: (shift) =>
      flagsOf([...shift.flags, ...(shift.location_available === false ? ['location_unavailable'] : [])]),
    'Ended by': (shift) => shift.ended_by_name,
    'Reason for ending': (shift) => shift.end_reason,
    Notes: (shift, when) =>
      joined(
        shiftNotes(shift).map(({ at, text }) => `${when(at)} ${text}`),
        '\n',
      ),
    'Faults reported on shift': reportsOf,
  },
};

const stepsOf = (isWanted) => (fault, when) =>
  fault.details
    .filter(({ kind }) => ['still_there', 'worse', 'pass'].includes(kind) === isWanted)
    .map(presentStep)
    .map((step) =>
      joined([joined([when(step.at), stepTitle(step), step.who && `(${step.who})`], ' '), step.note], ': '),
    )
    .join('\n');

const defects = {
  read: (db, caller, filters, size) => listDefects(db, caller, { ...filters, order: 'newest' }, size),
  count: countDefects,
  withDetails: withRows('defect_id', selectFacts),
  columns: {
    Reported: (fault, when) => when(fault.created_at),
    ...WHO_AND_WHAT,
    Item: (fault) => fault.item_label,
    Description: (fault) => fault.description,
    'Reported as': (fault) => SEVERITY_LABELS[fault.reported_severity],
    Severity: (fault) => SEVERITY_LABELS[fault.severity],
    Status: (fault) => capitalised(fault.status),
    Reports: (fault) => fault.repeat_count + 1,
    'Later reports': stepsOf(true),
    Acknowledged: (fault, when) => when(fault.acknowledged_at),
    'Acknowledged by': (fault) => fault.acknowledged_by_name,
    'Deferred until': (fault) => fault.deferred_until,
    Decisions: stepsOf(false),
    Resolved: (fault, when) => when(fault.resolved_at),
    'Resolved by': (fault) => fault.resolved_by_name,
    Outcome: (fault) => OUTCOME_LABELS[fault.outcome],
    Resolution: (fault) => fault.resolution_note,
    'Work done by': (fault) => fault.repaired_by,
    Job: (fault) => fault.job_ref,
    Flags: (fault) => flagsOf(fault.flags),
  },
};

export const LISTS = { prestarts, shifts, defects };
