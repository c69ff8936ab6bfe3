import { createRequire } from 'node:module';
import { join } from 'node:path';

import { nodeTestArgs, testsIn } from './nodeTests.js';
import { ROOT } from './run.js';

/**
 * One run of Node, which keeps about one core busy.
 * @typedef {{name: string, args: string[], cwd?: string, env?: object, needs?: string}} Stage
 */

const APP = join(ROOT, 'app');
const fromApp = createRequire(join(APP, 'package.json'));

/** The app's unit tests that reach code or fakes which differ between iOS and Android. */
const PLATFORM_TESTS = '__tests__/(device/|notifications/|onPhones)';
const ONLY_EVERYWHERE = { E2E_ONLY_EVERYWHERE: '1' };

const inShards = (count, stageOf) =>
  Array.from({ length: count }, (_, index) => {
    const shard = `${index + 1}/${count}`;
    const { name, env, ...stage } = stageOf(shard);
    return { ...stage, name: count > 1 ? `${name} ${shard}` : name, env: { ...env, E2E_SHARD: shard } };
  });

const jest = (name, platform, args, env) => ({
  name: `${name} on ${platform}`,
  args: [fromApp.resolve('jest/bin/jest'), ...args, '--runInBand', '--selectProjects', platform],
  cwd: APP,
  env: { NODE_ENV: 'test', ...env },
});

const scenariosOn = (platform, shards, env) =>
  inShards(shards, () => jest('scenarios', platform, ['--verbose', '--testMatch=**/allScenarios.js'], env));

const inBrowser = (name, folder, shards, env) =>
  inShards(shards, () => ({
    name,
    args: ['--test-reporter=spec', 'e2e/support/browser/allScenarios.js', folder],
    env: { WEB_DIR: join(APP, 'dist'), ...env },
    needs: 'web build',
  }));

const nodeTests = (name, files, stage) => ({ name, args: nodeTestArgs(files), ...stage });

/**
 * Every check, by suite, the longest first.
 * @param {{matrix?: boolean}} options `matrix` runs every test of the app on every platform
 * @returns {Record<string, Stage[]>}
 */
export function stagesBySuite({ matrix }) {
  const [repeatShards, repeatEnv] = matrix ? [3, {}] : [1, ONLY_EVERYWHERE];
  const webBuild = { name: 'web build', args: ['scripts/build-web.js'] };
  return {
    server: [
      nodeTests('domain and server on SQLite', [...testsIn('domain/test'), ...testsIn('server/test')], {
        env: { TEST_DATABASE_URL: undefined },
      }),
    ],
    app: [
      jest('unit tests', 'ios', ['__tests__/']),
      ...scenariosOn('ios', 3),
      ...scenariosOn('android', repeatShards, repeatEnv),
      jest('unit tests', 'android', [matrix ? '__tests__/' : PLATFORM_TESTS]),
    ],
    browser: [
      webBuild,
      ...inBrowser('browser tests', 'e2e/browser', 2),
      ...inBrowser('scenarios in Chromium', 'e2e/scenarios', repeatShards, repeatEnv),
    ],
    postgres: [{ name: 'server on PostgreSQL', args: ['scripts/test-postgres.js'] }],
    builds: [
      webBuild,
      { name: 'phone bundles', args: ['scripts/export-phones.js'] },
      nodeTests('package', ['e2e/package.test.js'], { needs: 'web build' }),
      nodeTests('native projects', ['e2e/prebuild.test.js']),
    ],
    lint: [
      { name: 'ESLint', args: ['node_modules/eslint/bin/eslint.js', '.', '--max-warnings', '0'] },
      { name: 'Prettier', args: ['node_modules/prettier/bin/prettier.cjs', '--check', '.'] },
    ],
  };
}
