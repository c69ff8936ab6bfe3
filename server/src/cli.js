#!/usr/bin/env node
import path from 'node:path';

import { readConfig } from './config.js';

const USAGE = `Usage:
  driver-prestart serve          Run the API and the web app
  driver-prestart backup FILE    Copy the SQLite database to FILE, even while serving
  driver-prestart restore FILE   Replace the SQLite database with FILE, with the server stopped

Settings are environment variables: HOST, PORT, DATA_DIR, DATABASE_URL, SMS_URL, PUSH_URL and more.
See docs/hosting.md.`;

const COMMANDS = new Map([
  ['serve', async (config) => (await import('./ops/serve.js')).serve(config)],
  [
    'backup FILE',
    async (config, file) => {
      await (await import('./ops/backup.js')).backUp(config, file);
      console.log(`Backed up to ${file}`);
    },
  ],
  [
    'restore FILE',
    async (config, file) => {
      const replaced = await (await import('./ops/backup.js')).restore(config, file);
      console.log(`Restored from ${file}${replaced ? `\nThe database that it replaced is kept at ${replaced}` : ''}`);
    },
  ],
]);

const words = process.argv.slice(2);
const [name, ...files] = words;
const command = COMMANDS.get([name, ...files.map(() => 'FILE')].join(' '));

if (name === 'help' || words.includes('--help') || words.includes('-h')) {
  console.log(USAGE);
} else if (!command) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  // The database and its backups hold personal data.
  process.umask(0o077);
  try {
    await command(readConfig(process.env), ...files.map((file) => path.resolve(file)));
  } catch (error) {
    console.error(`driver-prestart: ${error.message}`);
    process.exit(1);
  }
}
