import { phoneState } from '../phoneState';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** Set `locked` for an iPhone in a pocket. */
export const keychain = () => phoneState('keychain', () => ({ entries: new Map(), locked: false }));

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export async function setItemAsync(key, value, options = {}) {
  keychain().entries.set(checked(key), { value, ...options });
}

export async function getItemAsync(key) {
  const { entries, locked } = keychain();
  const entry = entries.get(checked(key));
  if (locked && entry && entry.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed.');
  }
  return entry?.value ?? null;
}

export async function deleteItemAsync(key) {
  keychain().entries.delete(checked(key));
}
