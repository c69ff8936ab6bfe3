import { browserStore } from './browserStore';

export const keyValueStore = browserStore('values');
