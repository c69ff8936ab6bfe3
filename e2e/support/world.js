import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApi } from './api.js';
import { eventually } from './eventually.js';
import { openLink } from './link.js';
import { createPhone } from './phone.js';
import { startStandIn } from './standIn.js';

/** Where every phone is until a scenario moves it. */
export const DEPOT = { lat: -33.8688, lng: 151.2093 };

function replaceFolder(target, source) {
  rmSync(target, { recursive: true, force: true });
  cpSync(source, target, { recursive: true });
}

/**
 * What a scenario plays in: a server of its own, a way to arrange records on it, and phones.
 * @param {{platform: string, root: string, webDir?: string, openDevice: Function}} driver
 * @param {{sample?: boolean, onDisk?: boolean, crashes?: boolean}} options the demo fleet; a database that outlasts
 *   `restartServer`; that, and a process of its own, which each restart kills
 */
export async function openWorld({ platform, root, webDir, openDevice }, { sample, crashes, onDisk = crashes } = {}) {
  const folder = onDisk && mkdtempSync(join(tmpdir(), 'prestart-e2e-'));
  const dataDir = onDisk ? join(folder, 'live') : undefined;
  const settings = { webDir, dataDir, ownProcess: crashes };
  let server = await startStandIn(root, { ...settings, sample });
  let ahead = 0;
  const serverUrl = () => server.url;
  const closers = [];

  async function restartServer(whileStopped) {
    await server.kill();
    whileStopped?.();
    server = await startStandIn(root, settings);
    if (ahead) await server.advance(ahead);
  }

  return {
    platform,
    root,
    eventually,
    serverUrl,
    api: createApi({ serverUrl, root, now: () => Date.now() + ahead }),

    /** A phone with the app newly installed and open. */
    async phone(options = {}) {
      const link = await openLink(serverUrl, options);
      closers.push(link.close);
      const device = await openDevice(link, options);
      closers.push(device.close);
      await device.launch();
      return createPhone(device, link);
    },

    /** Whether the server finds its disk nearly full. It needs `onDisk`. */
    setDiskLow: (isLow) => server.setDiskLow(isLow),

    /** Moves the server's clock on. Phones follow it, as they correct their times by the server's. */
    async advance(ms) {
      ahead += ms;
      await server.advance(ms);
    },

    /** Runs the server's due jobs now: auto-close, reminders, deliveries. */
    runJobs: () => server.runJobs(),

    restartServer: () => restartServer(),

    /** Copies the stopped server's data folder. Resolves with a function that puts the copy back, as an operator might. */
    async backUp() {
      const backup = join(folder, 'backup');
      await restartServer(() => replaceFolder(backup, dataDir));
      return () => restartServer(() => replaceFolder(dataDir, backup));
    },

    async close() {
      try {
        for (const close of closers.reverse()) await close();
      } finally {
        await server.kill();
        if (folder) rmSync(folder, { recursive: true });
      }
    },
  };
}
