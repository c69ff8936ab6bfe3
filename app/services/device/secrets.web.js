import { browserStore } from './browserStore';

/** A browser has no keychain. The page's content security policy is what keeps other scripts away from these. */
export const secrets = browserStore('secrets');
