import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

/** The headless shell is the same engine, and opens a profile in a fraction of the time. */
const PROGRAMS = ['chromium-headless-shell', 'chromium'];

/** A name for this machine. Unlike localhost, Chromium treats plain HTTP to it as insecure. */
export const INSECURE_HOST = 'depot.test';

/** Starts the Chromium that CHROMIUM_PATH names, or else one on PATH. */
export function launchChromium() {
  const onPath = PROGRAMS.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Install chromium, or set CHROMIUM_PATH to a Chromium or Chrome program.');
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--host-resolver-rules=MAP ${INSECURE_HOST} 127.0.0.1`],
  });
}
