import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** A UUID that starts with the time, so that the server's indexes take new rows at their ends. */
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
