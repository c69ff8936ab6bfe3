import { randomFillSync } from 'node:crypto';

export const getRandomValues = (bytes) => randomFillSync(bytes);
