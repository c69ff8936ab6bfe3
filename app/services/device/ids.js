import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Browsers have `randomUUID` only on HTTPS, so it is built from random bytes. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
