import { object } from 'yup';

import {
  ANSWER_VALUES,
  DAY,
  LIMITS,
  answerProblems,
  faultsOf,
  paragraphField,
  raisedSeverity,
  METERS,
  startReadingSchema,
} from '#domain';

import { problems } from '../core/problems.js';
import { checklistFault, photoCount } from '../defects/bodies.js';
import { readFault } from '../defects/report.js';
import { readForm } from '../http/forms.js';
import { flag, listOf, objectOf, odometer, time, typed, uuid, withFullOffset } from '../http/jsonSchemas.js';
import { timesReceivedAt } from '../records/evidence.js';
import { shiftRequest } from '../shifts/bodies.js';

const LONGEST_CHECK = 7 * DAY;
const MOST_FAULTS = 500;
const LARGE_CHECK_FAULTS = 20;

const readingSchema = startReadingSchema(null);

const answer = objectOf(
  { item_id: uuid, value: { type: 'string', enum: ANSWER_VALUES } },
  {
    note: typed(`Text of up to ${LIMITS.note} characters`),
    reading: { type: 'number', minimum: -LIMITS.reading, maximum: LIMITS.reading },
    photo_count: photoCount,
    fault: checklistFault,
    faults: listOf(checklistFault, LIMITS.faultsPerAnswer),
  },
);

export const prestartBody = objectOf(
  {
    client_id: uuid,
    vehicle_id: uuid,
    template_id: uuid,
    template_version: { type: 'integer', minimum: 1, maximum: 1_000_000 },
    started_at: time,
    submitted_at: time,
    answers: listOf(answer, LIMITS.templateItems),
  },
  {
    odometer,
    meter: { type: 'string', enum: [...METERS, null] },
    duration_ms: { type: 'number' },
    declared: flag,
    repairs_signed: flag,
    repairs_seen: listOf(uuid, LIMITS.templateItems),
    shift: shiftRequest,
  },
);

const noteSchema = object({ note: paragraphField('Note', LIMITS.note).nullable() });

/** An answer's faults, each with its checklist item. `ids` collects their ids across the whole check. */
function readFaults({ fault, faults }, path, { item, ids, at, now }) {
  const given = [[fault, `${path}fault.`], ...(faults ?? []).map((each, index) => [each, `${path}faults[${index}].`])];
  return given
    .filter(([each]) => each)
    .map(([each, faultPath]) => {
      const read = readFault(each, { path: faultPath, at, now });
      if (ids.has(read.id))
        throw problems.invalid({ [`${faultPath}client_id`]: 'Each fault needs its own client_id.' });
      ids.add(read.id);
      // What may be only Still there is left for raiseRepeats.
      const isStillThere = read.repeat_of && !read.worse;
      return Object.assign(read, {
        item,
        severity: isStillThere ? read.severity : raisedSeverity(item, read.severity),
      });
    });
}

export const faultCount = (body) => body.answers.reduce((count, answer) => count + faultsOf(answer).length, 0);

/** Whether storing it takes long enough that others would notice. */
export const isLargeCheck = (body) => faultCount(body) > LARGE_CHECK_FAULTS;

/** Whether one of a check's faults is Critical, as its driver gave it or by its item's lowest severity. */
export const holdsCritical = (faults) =>
  faults.some(({ item, severity }) => raisedSeverity(item, severity) === 'critical');

function readAnswers(body, template, now) {
  if (faultCount(body) > MOST_FAULTS) {
    throw problems.invalid({ answers: `One check can hold at most ${MOST_FAULTS} faults.` });
  }
  const ids = new Set();
  const itemsById = new Map(template.items.map((item) => [item.id, item]));
  const answers = body.answers.map((given, index) => {
    const [item_id, path] = [given.item_id.toLowerCase(), `answers[${index}].`];
    const item = itemsById.get(item_id);
    return {
      item_id,
      item,
      value: given.value,
      reading: given.reading ?? null,
      note: given.note == null ? null : readForm(noteSchema, { note: given.note }, path).note || null,
      photo_count: given.photo_count ?? 0,
      faults: faultsOf(given).length === 0 ? [] : readFaults(given, path, { item, ids, at: body.submitted_at, now }),
    };
  });
  const fields = answerProblems(template.items, answers);
  if (Object.keys(fields).length > 0) throw problems.invalid(fields);
  return answers;
}

/** A wrong clock is equally wrong at both ends, so the time spent comes from the times as they were reported. */
function durationOf({ duration_ms, started_at, submitted_at }) {
  const [from, until] = [started_at, submitted_at].map((each) => Date.parse(withFullOffset(each)));
  const spent = duration_ms ?? (until - from || 0);
  return Math.round(Math.min(Math.max(spent, 0), LONGEST_CHECK));
}

/** A submitted check, tidied and held against the version of the checklist that the driver saw. */
export function readCheck(body, template, now) {
  const times = timesReceivedAt(now);
  const [startedAt, submittedAt] = ['started_at', 'submitted_at'].map((field) => times.take(field, body[field]));
  return {
    odometer: body.odometer == null ? null : readForm(readingSchema, { odometer: body.odometer }).odometer,
    meter: body.meter ?? null,
    answers: readAnswers(body, template, now),
    started_at: startedAt < submittedAt ? startedAt : submittedAt,
    submitted_at: submittedAt,
    duration_ms: durationOf(body),
    times,
  };
}
