// Runs every test of the named files in Chromium, or else the browser suite. Usage: node scripts/test-browser.js [FILE...]
import { asNamed, runNodeTests } from './lib/nodeTests.js';
import { runStages } from './lib/runStages.js';
import { stagesBySuite } from './lib/stages.js';
import { ensureWebBuild } from './lib/webBuild.js';

const files = process.argv.slice(2);

if (files.length > 0) runNodeTests(asNamed(files), { WEB_DIR: process.env.WEB_DIR ?? (await ensureWebBuild()) });
else if (!(await runStages(stagesBySuite({}).browser))) process.exitCode = 1;
