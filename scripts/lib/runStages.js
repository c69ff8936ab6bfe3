import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { stripVTControlCharacters } from 'node:util';

import { LARGER_HEAP, ROOT } from './run.js';

/** One more than the cores, since every stage also waits for timers, sockets and the disk. */
const AT_ONCE = Number(process.env.STAGES_AT_ONCE ?? Math.min(availableParallelism() + 1, 8));
const LONGEST_STAGE_MS = 20 * 60_000;

const sumOf = (text, pattern) => [...text.matchAll(pattern)].reduce((sum, [, count]) => sum + Number(count), 0);

/** Reads the closing lines of node:test and Jest. A stage that has none, such as a build, counts as one check. */
function countResults(output, isOk) {
  const text = stripVTControlCharacters(output);
  const passed = sumOf(text, /^(?:ℹ pass |Tests:.*? (?=\d+ passed))(\d+)/gm);
  const failed = sumOf(text, /^(?:ℹ fail |ℹ cancelled |Tests: +(?=\d+ failed))(\d+)/gm);
  return isOk ? { passed: Math.max(passed, 1), failed } : { passed, failed: Math.max(failed, 1) };
}

async function runStage({ name, args, cwd = ROOT, env }) {
  const started = performance.now();
  const options = { cwd, env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'pipe'] };
  const child = spawn(process.execPath, [LARGER_HEAP, ...args], { ...options, timeout: LONGEST_STAGE_MS });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const [status, signal] = await once(child, 'close');
  const seconds = Math.round((performance.now() - started) / 1000);
  const { passed, failed } = countResults(output, status === 0);
  const outcome = failed === 0 ? 'ok' : `FAILED with ${signal ?? `status ${status}`}`;
  return { output, passed, failed, heading: `${name}: ${outcome}, ${seconds} s` };
}

/**
 * Runs stages side by side, each once the stage that it needs has ended. A failure stops no other stage, and its output
 * comes last. Ends with a line of totals.
 * @param {import('./stages.js').Stage[]} stages
 * @returns {Promise<boolean>} whether all passed
 */
export async function runStages(stages) {
  const waiting = new Set(stages);
  const running = new Map();
  const results = [];
  const isReady = ({ needs }) => ![...waiting, ...running.keys()].some(({ name }) => name === needs);

  async function runAndReport(stage) {
    const result = await runStage(stage);
    console.log(
      `\n=== ${result.heading}\n${result.failed > 0 ? 'Its output follows the other stages.' : result.output}`,
    );
    results.push(result);
    running.delete(stage);
  }

  while (waiting.size + running.size > 0) {
    const next = running.size < AT_ONCE && [...waiting].find(isReady);
    if (waiting.delete(next)) running.set(next, runAndReport(next));
    else await Promise.race(running.values());
  }

  const failures = results.filter(({ failed }) => failed > 0);
  for (const { heading, output } of failures) console.log(`\n=== ${heading}\n${output}`);
  const total = (kind) => results.reduce((sum, result) => sum + result[kind], 0);
  console.log(`\n${results.map(({ heading }) => heading).join('\n')}`);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return failures.length === 0;
}
