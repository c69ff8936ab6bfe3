/** @type {import('./routes').StackScreen[]} */
export const driverScreens = [];

/** @type {import('./routes').Tab[]} */
export const driverTabs = [];
