// Runs node:test files in this process, where `node --test` would start one for each and load the server again.
// Hooks at the top of a file then apply to the whole run. Usage: node scripts/lib/inOneProcess.js FILE...
import { before } from 'node:test';
import { pathToFileURL } from 'node:url';

async function importInOrder(files) {
  for (const file of files) await import(pathToFileURL(file));
}

// Node ends the run whenever no test is waiting, so none starts until all are declared.
const declared = importInOrder(process.argv.slice(2));
before(() => declared);
// A file that cannot load fails the run, even if no test has been declared by then.
await declared;
