import * as screens from './screens';

/** A screen of screens.js, which lists those behind the sign-in. The web twin loads them apart. */
export const memberScreen = (name) => screens[name];
