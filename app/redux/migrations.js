import { draftsAsRuns } from './draftsMigration';
import { addShiftFacts } from './shiftFactsMigration';

/** Version 2 renames `journal` to `localRecords`, and a queue item's `problem.passing` to `retryable`. */
function renameFields({ journal, outbox, ...state }) {
  const renamed = ({ passing, ...problem }) => ({ ...problem, retryable: passing });
  return {
    ...state,
    localRecords: journal,
    outbox: outbox.map((item) => (item.problem ? { ...item, problem: renamed(item.problem) } : item)),
  };
}

/** By version, what turns the store of the version before into it. __tests__/fixtures holds a store from each. */
export const MIGRATIONS = {
  2: (state) => [renameFields, addShiftFacts, draftsAsRuns].reduce((next, step) => step(next), state),
};

export const STORE_VERSION = Math.max(...Object.keys(MIGRATIONS).map(Number));
