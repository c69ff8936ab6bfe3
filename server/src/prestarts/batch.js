import { inBatches } from '../db/batches.js';
import { together } from '../db/together.js';
import { readChecksOfStarts } from '../shifts/startChecks.js';
import { holdsCritical, isLargeCheck } from './body.js';
import { readContexts, storeSubmits } from './store.js';

// Every submit runs under its company's lock. The usual one changes only its own driver's and vehicle's records, so
// those that arrive together are read together and then written together. Any other has a transaction of its own.

/** A pass is noted on each of a vehicle's faults in turn, and the whole batch would wait for that. */
const MOST_KNOWN_FAULTS = 20;

/** A Critical fault, and a shift that has already begun or that tows something, can change other drivers' shifts. */
const mayAffectOthers = ({ body: { shift }, faults }) =>
  holdsCritical(faults) || Boolean(shift?.started_offline || shift?.end || shift?.trailers?.length);

const isUsual = ({ submission: { body }, subjects, known, startChecks }) =>
  subjects && !subjects.is_resent && !(body.shift && startChecks.meetsOthers) && known.length <= MOST_KNOWN_FAULTS;

async function read(tx, submissions) {
  const starts = submissions.map(({ ids, check: { submitted_at } }) => ({
    prestart: { submitted_at, ...ids },
    at: submitted_at,
  }));
  const [contexts, checks] = await together([readContexts(tx, submissions), readChecksOfStarts(tx, starts)]);
  return contexts.map((context, index) => Object.assign(context, { startChecks: checks[index] }));
}

/** What was read holds only for the first submit of each driver and of each vehicle. */
function firstOfEach(contexts) {
  const seen = new Set();
  return contexts.filter(({ submission: { ids } }) => {
    const isFirst = !seen.has(ids.driver_id) && !seen.has(ids.vehicle_id);
    seen.add(ids.driver_id).add(ids.vehicle_id);
    return isFirst;
  });
}

/** @returns {(submission: object) => Promise<object|null>} its outcome, or null if it is not stored and must go alone */
export function batchSubmits({ db, log, alerts }) {
  async function write(tx, contexts) {
    const usual = firstOfEach(contexts).filter(isUsual);
    const outcomes = await storeSubmits(tx, alerts, usual);
    return contexts.map((context) => outcomes[usual.indexOf(context)] ?? null);
  }
  const inBatch = inBatches({ db, log }, { read, write });
  return async (submission) =>
    mayAffectOthers(submission) || isLargeCheck(submission.body)
      ? null
      : inBatch(submission.ids.company_id, submission);
}
