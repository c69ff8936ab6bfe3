import { phoneState } from '../phoneState';

/** Set `full` and writes reject; set `unreadable` and reads do. A write waits for `beforeWrite(key)`. */
export const valueDisk = () => phoneState('values', () => ({ values: new Map(), full: false, unreadable: false }));

export default {
  async getItemAsync(key) {
    if (valueDisk().unreadable) throw new Error('disk I/O error');
    return valueDisk().values.get(key) ?? null;
  },
  async setItemAsync(key, value) {
    if (typeof value !== 'string') throw new Error('Using a value that is not a string is not supported');
    const disk = valueDisk();
    if (disk.beforeWrite) await disk.beforeWrite(key);
    if (disk.full) throw new Error('database or disk is full');
    disk.values.set(key, value);
  },
  removeItemAsync: async (key) => valueDisk().values.delete(key),
  getAllKeysAsync: async () => [...valueDisk().values.keys()],
};
