/** @type {import('./routes').StackScreen[]} */
export const officeScreens = [];

/** @type {import('./routes').Tab[]} */
export const officeTabs = [];
