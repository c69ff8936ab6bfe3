import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { eventually } from '../eventually.js';

const AXE = readFileSync(fileURLToPath(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const SCHEMES = process.env.E2E_SHORT ? ['light'] : ['dark', 'light'];

/** Runs in the page. */
async function seriousViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const briefly = ({ html }) => html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${briefly(node)}`));
}

/** What axe finds serious on the screen as it is, light and dark. A short run scans only light. */
export async function axeFindings(phone) {
  const page = phone.page();
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  const found = [];
  for (const scheme of SCHEMES) {
    await phone.setColorScheme(scheme);
    // A text that is fading in has less contrast, so only what stays wrong counts.
    await eventually(async () => assert.deepEqual(await page.evaluate(seriousViolations), [])).catch((error) => {
      if (!error.actual) throw error;
      found.push(...error.actual.map((line) => `${scheme}: ${line}`));
    });
  }
  return found;
}
