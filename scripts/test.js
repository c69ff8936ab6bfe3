// Runs every test that needs only npm: the domain, the server on SQLite, and the app on the iOS and Android presets.
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { runNodeTests, runSuite, testsIn, WORKERS } from './lib/nodeTests.js';
import { ROOT } from './lib/run.js';

const app = join(ROOT, 'app');
const jest = createRequire(join(app, 'package.json')).resolve('jest/bin/jest');

runNodeTests([...testsIn('domain/test'), ...testsIn('server/test')], { env: { TEST_DATABASE_URL: undefined } });
runSuite([jest, `--maxWorkers=${WORKERS}`], { cwd: app, env: { NODE_ENV: 'test' } });
