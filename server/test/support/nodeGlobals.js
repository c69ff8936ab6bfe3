import { runInThisContext } from 'node:vm';

/** Node's own globals. Under Jest, the presets replace fetch and FormData with a phone's. */
export const nodeGlobals = runInThisContext('globalThis');
