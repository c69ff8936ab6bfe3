#!/usr/bin/env node
import { readConfig } from './config.js';

const USAGE = `Usage:
  driver-prestart serve                    Run the API and the web app
  driver-prestart backup FILE              Copy the SQLite database to FILE, even while serving
  driver-prestart restore FILE             Replace the SQLite database with FILE, with the server stopped
  driver-prestart companies                List the companies, with what each stores
  driver-prestart remove-company ID NAME   Delete a company and all its records, for good
  driver-prestart move-to-postgres         Move the SQLite database to DATABASE_URL, with the server stopped

Settings are environment variables: HOST, PORT, DATA_DIR, DATABASE_URL, SMS_URL, PUSH_URL and more.
See docs/hosting.md.`;

/** Each command's module, its function there, and how many words follow its name. */
const COMMANDS = new Map([
  ['serve', ['./ops/serve.js', 'serve', 0]],
  ['backup', ['./ops/commands.js', 'backupCommand', 1]],
  ['restore', ['./ops/commands.js', 'restoreCommand', 1]],
  ['companies', ['./ops/commands.js', 'companiesCommand', 0]],
  ['remove-company', ['./ops/commands.js', 'removeCompanyCommand', 2]],
  ['move-to-postgres', ['./ops/commands.js', 'moveCommand', 0]],
]);

// Whoever was reading may have gone, as a closed pipe or terminal has. That is no reason to stop.
for (const output of [process.stdout, process.stderr]) output.on('error', () => {});

const words = process.argv.slice(2);
const [name, ...given] = words;
const [file, command, count] = COMMANDS.get(name) ?? [];

if (name === 'help' || words.includes('--help') || words.includes('-h')) {
  console.log(USAGE);
} else if (given.length !== count) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  // The database and its backups hold personal data.
  process.umask(0o077);
  try {
    const config = readConfig(process.env);
    await (await import(file))[command](config, ...given);
  } catch (error) {
    console.error(`driver-prestart: ${error.message}`);
    process.exit(1);
  }
}
