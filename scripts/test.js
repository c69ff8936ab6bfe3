// Runs suites side by side, by default those that need only npm. Usage: node scripts/test.js [--matrix] [--all | SUITE...]
import { parseArgs } from 'node:util';

import { runStages } from './lib/runStages.js';
import { stagesBySuite } from './lib/stages.js';

const options = { all: { type: 'boolean' }, matrix: { type: 'boolean' } };
const { values, positionals } = parseArgs({ options, allowPositionals: true });
const suites = stagesBySuite(values);
const unknown = positionals.find((name) => !(name in suites));
if (unknown) throw new Error(`There is no suite "${unknown}". The suites are ${Object.keys(suites).join(', ')}.`);

const named = positionals.length > 0 ? positionals : ['server', 'app'];
const stages = new Set((values.all ? Object.keys(suites) : named).flatMap((name) => suites[name]));
process.exitCode = (await runStages([...stages])) ? 0 : 1;
