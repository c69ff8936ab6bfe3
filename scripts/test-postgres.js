// Runs the server's tests on PostgreSQL: the one at TEST_DATABASE_URL, or else a scratch one.
// Usage: node scripts/test-postgres.js [--short | FILE...]
import { basename } from 'node:path';

import { asNamed, inOneProcess, runNodeTests, testsIn } from './lib/nodeTests.js';
import { startScratchPostgres } from './lib/postgres.js';

/** These use SQLite or no database wherever they run. */
const NOT_ON_POSTGRES = /\b(backup|config|demo|gatewayRequest)\.test\.js$/;
/** These are slow, and about more than the database. A short run leaves them to SQLite. */
const NOT_IN_SHORT_RUN = [
  ...['access', 'accessAtWrite', 'caps', 'cli', 'crashes', 'malformed', 'otherClients'],
  ...['deliveries', 'failingRoutes', 'strangers', 'textCaps', 'texts', 'webPush'],
];

const isShort = process.argv.includes('--short');
const chosen = isShort ? [] : process.argv.slice(2);
const isLeftOut = (file) =>
  NOT_ON_POSTGRES.test(file) || (isShort && NOT_IN_SHORT_RUN.includes(basename(file, '.test.js')));
const filesIn = (folder) => testsIn([folder]).filter((file) => !isLeftOut(file));
const scratch = process.env.TEST_DATABASE_URL ? null : await startScratchPostgres({ fsync: false });
const env = scratch && { TEST_DATABASE_URL: scratch.url, TEST_DATABASE_RESTART: scratch.restartCommand };

// Ctrl-C ends the tests, and this process stays to stop the database.
process.on('SIGINT', () => {});
try {
  if (chosen.length > 0) runNodeTests(asNamed(chosen), env);
  // Cluster tests restart the database, so they wait until every other server has closed.
  else for (const folder of ['server/test', 'server/test/cluster']) runNodeTests(inOneProcess(filesIn(folder)), env);
} finally {
  scratch?.stop();
}
