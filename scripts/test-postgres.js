// Runs the server's tests on PostgreSQL: the one at TEST_DATABASE_URL, or else a scratch one.
// Usage: node scripts/test-postgres.js [FILE...]
import { asNamed, inOneProcess, runNodeTests, testsIn } from './lib/nodeTests.js';
import { startScratchPostgres } from './lib/postgres.js';

/** These use SQLite or no database wherever they run. */
const NOT_ON_POSTGRES = /\b(backup|config|demo|gatewayRequest)\.test\.js$/;
const filesIn = (folder) => testsIn([folder]).filter((file) => !NOT_ON_POSTGRES.test(file));

const chosen = process.argv.slice(2);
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
