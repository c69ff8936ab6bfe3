import { object } from 'yup';

import { ANSWER_VALUES, DAY, LIMITS, answerProblems, paragraphField, startOdometerSchema } from '#domain';

import { problems } from '../core/problems.js';
import { checklistFault } from '../defects/bodies.js';
import { readFault } from '../defects/report.js';
import { readForm } from '../http/forms.js';
import { flag, listOf, objectOf, odometer, time, typed, uuid, withFullOffset } from '../http/jsonSchemas.js';
import { timesReceivedAt } from '../records/evidence.js';
import { shiftRequest } from '../shifts/bodies.js';

const LONGEST_CHECK = 7 * DAY;

const answer = objectOf(
  { item_id: uuid, value: { type: 'string', enum: ANSWER_VALUES } },
  { note: typed(`Text of up to ${LIMITS.note} characters`), fault: checklistFault },
);

export const prestartBody = objectOf(
  {
    client_id: uuid,
    vehicle_id: uuid,
    template_id: uuid,
    template_version: { type: 'integer', minimum: 1, maximum: 1_000_000 },
    odometer,
    started_at: time,
    submitted_at: time,
    answers: listOf(answer, LIMITS.templateItems),
  },
  {
    duration_ms: { type: 'number' },
    declared: flag,
    repairs_seen: listOf(uuid, LIMITS.templateItems),
    shift: shiftRequest,
  },
);

const noteSchema = object({ note: paragraphField('Note', LIMITS.note).nullable() });

function readAnswers(body, template, now) {
  const faultIds = new Set();
  const answers = body.answers.map(({ item_id, value, note, fault }, index) => {
    const read = { item_id: item_id.toLowerCase(), value, note: null, fault: null };
    if (note != null) read.note = readForm(noteSchema, { note }, `answers[${index}].`).note || null;
    if (!fault) return read;

    const path = `answers[${index}].fault.`;
    read.fault = readFault(fault, { path, at: body.submitted_at, now });
    read.fault.item = template.items.find((item) => item.id === read.item_id);
    if (faultIds.has(read.fault.id))
      throw problems.invalid({ [`${path}client_id`]: 'Each fault needs its own client_id.' });
    faultIds.add(read.fault.id);
    return read;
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
    odometer: readForm(startOdometerSchema, { odometer: body.odometer }).odometer,
    answers: readAnswers(body, template, now),
    started_at: startedAt < submittedAt ? startedAt : submittedAt,
    submitted_at: submittedAt,
    duration_ms: durationOf(body),
    times,
  };
}
