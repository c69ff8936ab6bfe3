import { basename, join } from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

import { ROOT } from '../../../scripts/lib/run.js';
import { filesOfShard } from '../selection.js';
import './scenario.js';

// A folder of scenarios as one test file, so that they share one Chromium and one server process.
for (const file of filesOfShard(join(ROOT, process.argv[2])))
  describe(basename(file), () => import(pathToFileURL(file)));
