import { createRequire } from 'node:module';
import { join } from 'node:path';

import { asNamed, inOneProcess, testsIn } from './nodeTests.js';
import { ROOT } from './run.js';

/**
 * One run of Node, which keeps about one core busy.
 * @typedef {{name: string, args: string[], cwd?: string, env?: object, needs?: string}} Stage
 */

const APP = join(ROOT, 'app');
const fromApp = createRequire(join(APP, 'package.json'));

/** The app's unit tests that reach code or fakes which differ between iOS and Android. */
const PLATFORM_TESTS = '__tests__/(device/|notifications/(pushGateway|receiving)|onPhones)';
const SCENARIOS = testsIn(['e2e/scenarios'], '.js');

const WEB_BUILD = { name: 'web build', args: ['scripts/build-web.js'] };

/** Deals files among `count` stages. */
const inShards = (count, files, stageOf) =>
  Array.from({ length: count }, (_, shard) => {
    const stage = stageOf(files.filter((__, index) => index % count === shard));
    return count > 1 ? { ...stage, name: `${stage.name} ${shard + 1}/${count}` } : stage;
  });

const inJest = (name, platform, args, env) => ({
  name: `${name} on ${platform}`,
  args: [fromApp.resolve('jest/bin/jest'), ...args, '--runInBand', '--selectProjects', platform],
  cwd: APP,
  env: { NODE_ENV: 'test', ...env },
});

const scenariosOn = (platform, shards, env) =>
  inShards(shards, SCENARIOS, (files) =>
    inJest('scenarios', platform, ['--verbose', '--testMatch=**/allScenarios.js'], {
      E2E_FILES: JSON.stringify(files),
      ...env,
    }),
  );

const inChromium = (name, shards, allFiles, env) =>
  inShards(shards, allFiles, (files) => ({
    name,
    args: inOneProcess(files),
    env: { WEB_DIR: join(APP, 'dist'), ...env },
    needs: WEB_BUILD.name,
  }));

/**
 * Every check, by suite. Stages start in this order.
 * @param {{matrix?: boolean}} options `matrix` runs every test of the app on every platform, and the long forms
 * @returns {Record<string, Stage[]>}
 */
export function stagesBySuite({ matrix }) {
  const [repeatShards, repeatEnv] = matrix ? [3, {}] : [1, { E2E_ONLY_EVERYWHERE: '1' }];
  // To install from a git URL, npm first installs every development package again.
  const packageTests = [...(matrix ? [] : ['--test-name-pattern=tarball']), 'e2e/package.test.js'];
  const serverEnv = matrix && { KILLS: '50' };
  return {
    postgres: [
      {
        name: 'server on PostgreSQL',
        args: ['scripts/test-postgres.js', ...(matrix ? [] : ['--short'])],
        env: serverEnv,
      },
    ],
    builds: [
      WEB_BUILD,
      { name: 'phone bundles', args: ['scripts/export-phones.js', ...(matrix ? ['--bytecode'] : [])] },
      { name: 'package', args: asNamed(packageTests), needs: WEB_BUILD.name },
      { name: 'native projects', args: asNamed(['e2e/prebuild.test.js']) },
    ],
    server: inShards(2, testsIn(['domain/test', 'server/test']), (files) => ({
      name: 'domain, and server on SQLite',
      args: inOneProcess(files),
      env: { TEST_DATABASE_URL: undefined, ...serverEnv },
    })),
    browser: [
      WEB_BUILD,
      ...inChromium('browser tests', 2, testsIn(['e2e/browser']), matrix ? {} : { E2E_SHORT: '1' }),
      ...inChromium('scenarios in Chromium', repeatShards, SCENARIOS, repeatEnv),
    ],
    app: [
      inJest('unit tests', 'ios', ['__tests__/']),
      ...scenariosOn('ios', 2),
      ...scenariosOn('android', repeatShards, repeatEnv),
      inJest('unit tests', 'android', [matrix ? '__tests__/' : PLATFORM_TESTS]),
    ],
    lint: [
      { name: 'ESLint', args: ['node_modules/eslint/bin/eslint.js', '.', '--max-warnings', '0'] },
      { name: 'Prettier', args: ['node_modules/prettier/bin/prettier.cjs', '--check', '.'] },
    ],
  };
}
