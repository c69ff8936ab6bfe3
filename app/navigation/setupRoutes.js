/** @type {import('./routes').StackScreen[]} */
export const setupScreens = [];

/** @type {import('./routes').Tab[]} */
export const setupTabs = [];
