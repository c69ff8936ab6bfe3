import { browserShelf } from './browserShelf';

export const keyValueStore = browserShelf('values');
