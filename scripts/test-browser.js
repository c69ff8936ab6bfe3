// Runs the scenarios and the browser's own tests in Chromium. Usage: node scripts/test-browser.js [FILE...]
import { runNodeTests, testsIn } from './lib/nodeTests.js';
import { ensureWebBuild } from './lib/webBuild.js';

const chosen = process.argv.slice(2);
const files = chosen.length > 0 ? chosen : [...testsIn('e2e/scenarios', '.js'), ...testsIn('e2e/browser')];

runNodeTests(files, { env: { WEB_DIR: process.env.WEB_DIR ?? ensureWebBuild() } });
