import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Which scenarios a run plays. scripts/lib/stages.js sets both variables; with neither, it plays all that it is given.

const [shard, shards] = (process.env.E2E_SHARD ?? '1/1').split('/').map(Number);

/** This run's share of the files in a folder. */
export const filesOfShard = (folder) =>
  readdirSync(folder)
    .sort()
    .filter((_, index) => index % shards === shard - 1)
    .map((name) => join(folder, name));

/**
 * Makes `scenario(name, story, options)` from a driver's way to declare a test. After the first platform, the suites
 * repeat only those declared with `scenario.everywhere`.
 */
export const scenarioOf = (declare) =>
  Object.assign((...test) => void (process.env.E2E_ONLY_EVERYWHERE || declare(...test)), { everywhere: declare });
