import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApi } from './api.js';
import { eventually } from './eventually.js';
import { openLink } from './link.js';
import { createPhone } from './phone.js';
import { startStandIn } from './standIn.js';

/** Where every phone is until a scenario moves it. */
export const DEPOT = { lat: -33.8688, lng: 151.2093 };

/**
 * What a scenario plays in: a server of its own, a way to arrange records on it, and phones.
 * @param {{platform: string, root: string, webDir?: string, openDevice: Function}} driver
 * @param {{sample?: boolean, onDisk?: boolean}} options the demo fleet; a database that outlasts `restartServer`
 */
export async function openWorld({ platform, root, webDir, openDevice }, { sample, onDisk } = {}) {
  const dataDir = onDisk ? mkdtempSync(join(tmpdir(), 'prestart-e2e-')) : undefined;
  const settings = { webDir, dataDir };
  let server = await startStandIn(root, { ...settings, sample });
  let ahead = 0;
  const serverUrl = () => server.url;
  const closers = [];

  return {
    platform,
    root,
    eventually,
    serverUrl,
    api: createApi({ serverUrl, root, now: () => Date.now() + ahead }),

    /** A phone with the app newly installed and open. */
    async phone(options = {}) {
      const link = await openLink(serverUrl);
      closers.push(link.close);
      const device = await openDevice(link, options);
      closers.push(device.close);
      await device.launch();
      return createPhone(device, link);
    },

    /** Moves the server's clock on. Phones follow it, as they correct their times by the server's. */
    async advance(ms) {
      ahead += ms;
      await server.advance(ms);
    },

    /** Runs the server's due jobs now: auto-close, reminders, deliveries. */
    runJobs: () => server.runJobs(),

    async restartServer() {
      await server.kill();
      server = await startStandIn(root, settings);
      if (ahead) await server.advance(ahead);
    },

    async close() {
      try {
        for (const close of closers.reverse()) await close();
      } finally {
        await server.kill();
        if (dataDir) rmSync(dataDir, { recursive: true });
      }
    },
  };
}
