import { browserStore } from './browserStore';

export const keyValueStore = browserStore('values');

/** Without this, a browser that is short of space may empty the queue. It may say no, and may ask the person. */
export const askToKeepStorage = () => navigator.storage?.persist?.().catch(() => false);
