import { File, Paths } from 'expo-file-system';

import { newId } from '../../services/device/ids';
import { photoFiles } from '../../services/device/photoFiles';
import { pendingPhotos } from '../../services/device/photoPicker';
import { pointStore } from '../../services/location/pointStore';
import { startRuntime } from '../../services/runtime';

function storageOn(disk, values) {
  return {
    getItem: async (key) => (disk.unreadable ? Promise.reject(new Error('disk I/O error')) : (values.get(key) ?? null)),
    setItem: async (key, value) => (disk.full ? Promise.reject(new Error('disk is full')) : values.set(key, value)),
    removeItem: async (key) => values.delete(key),
    keys: async () => [...values.keys()],
  };
}

/** Once its app is killed, nothing that a process asked for happens or answers. */
const whileAlive = (isAlive, calls) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      (...args) => (isAlive() ? call(...args) : new Promise(() => {})),
    ]),
  );

/**
 * A phone that runs the app's real runtime with no screens, so that several can run at once. They share the real
 * photo folder and point table, and each sees only its own part.
 */
export function createBarePhone({ line, time, photoBytes }) {
  const disk = { values: new Map(), secrets: new Map(), photos: new Set(), shifts: new Set(), keychain: {} };
  let listeners = {};
  const listen = (topic) => (listener) => {
    listeners[topic] = listener;
    return () => {};
  };

  function device() {
    const { run } = line;
    const alive = (calls) => whileAlive(() => line.run === run, calls);
    return {
      keyValueStore: alive(storageOn(disk, disk.values)),
      secrets: alive(storageOn(disk.keychain, disk.secrets)),
      photoFiles: alive({
        ...photoFiles,
        keep: (uri) => photoFiles.keep(uri).then((name) => disk.photos.add(name) && name),
        names: async () => (await photoFiles.names()).filter((name) => disk.photos.has(name)),
      }),
      pointStore: {
        ...alive({
          ...pointStore,
          pending: async () => (await pointStore.pending()).filter((track) => disk.shifts.has(track.shift_id)),
        }),
        subscribe: listen('points'),
      },
      onNetworkChange: listen('network'),
      onForegroundChange: listen('foreground'),
      pendingPhotos,
      newId,
      defaultServer: line.address,
      report: (error) => phone.reported.push(error),
      deviceNow: () => time.now() + phone.clockError,
      steadyNow: time.now,
      setTimeout: time.setTimeout,
      clearTimeout: time.clearTimeout,
    };
  }

  const phone = {
    line,
    disk,
    clockError: 0,
    reported: [],
    /** The running app's runtime. */
    app: null,
    state: () => phone.app.store.getState(),

    async launch() {
      phone.app = await startRuntime(device());
    },
    kill() {
      line.run += 1;
      listeners = {};
      phone.app?.stop();
      phone.app = null;
    },
    async relaunch() {
      phone.kill();
      await phone.launch();
    },
    setSignal(on) {
      line.fate = () => (on ? undefined : 'drop');
      listeners.network?.();
    },
    setForeground: (front) => listeners.foreground(front),

    /** What the camera gives: the uri of a JPEG in the cache. */
    takePhoto() {
      const file = new File(Paths.cache, `${newId()}.jpg`);
      file.write(photoBytes);
      return file.uri;
    },

    /** Saves points on a shift as the location task does, a second apart and ending now. */
    async record(shift, count = 1) {
      const now = phone.app.clock.now();
      const points = Array.from({ length: count }, (_, index) => ({
        client_id: newId(),
        account: shift.account,
        shift_id: shift.id,
        lat: -33.8 + index / 1e5,
        lng: 151.2,
        accuracy_m: 5,
        recorded_at: new Date(now - (count - 1 - index) * 1000).toISOString(),
      }));
      disk.shifts.add(shift.id);
      await pointStore.add(points);
      listeners.points?.();
      return points;
    },
  };
  return phone;
}
