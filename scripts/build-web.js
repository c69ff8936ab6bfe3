// Builds the web app if its source changed. Usage: node scripts/build-web.js [--out DIR], by default app/dist.
import { parseArgs } from 'node:util';

import { ensureWebBuild } from './lib/webBuild.js';
import { compressWebBuild } from './lib/webFiles.js';

await compressWebBuild(await ensureWebBuild(parseArgs({ options: { out: { type: 'string' } } }).values.out));
