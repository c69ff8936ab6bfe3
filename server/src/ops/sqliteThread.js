// Runs one long statement in a thread of its own, so that the command still hears Ctrl-C.
import { parentPort, workerData } from 'node:worker_threads';

import { using } from './sqliteFiles.js';

const { file, sql, values } = workerData;
try {
  const answer = using(file, (sqlite) => {
    const statement = sqlite.prepare(sql);
    return statement.reader ? statement.pluck().get(values) : statement.run(values);
  });
  parentPort.postMessage({ answer });
} catch (error) {
  parentPort.postMessage({ failure: error.message });
}
