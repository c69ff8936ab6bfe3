import { driverScreens, driverTabs } from './driverRoutes';
import { officeScreens, officeTabs } from './officeRoutes';
import { setupScreens, setupTabs } from './setupRoutes';

/**
 * @typedef {object} StackScreen
 * @property {string} name
 * @property {Function} component
 * @property {string} [title] for the header; a screen with none has no header
 * @property {string} [path] its address under /app, where that isn't its name in kebab case. Other params go in the query
 * @property {object} [parse] by param, what makes a value from an address safe to use
 * @property {boolean} [adminOnly]
 * @property {string[]} [statuses] the session statuses that have it, `member` unless given; the first listed for a
 *   status other than `member` is where that status starts
 * @property {Function} [getId] tells one record's screen from another's, so that the second opens on top
 * @property {object} [options] React Navigation's own
 *
 * @typedef {object} Tab
 * @property {string} name
 * @property {Function} component
 * @property {string} [path]
 * @property {object} [parse]
 * @property {string} label
 * @property {string} icon an Ionicon that has an `-outline` twin
 * @property {number} order from the left
 * @property {'admin'|'driver'} [only]
 */

export const screensFor = (status, isAdmin) =>
  [...setupScreens, ...driverScreens, ...officeScreens].filter(
    ({ statuses = ['member'], adminOnly }) => statuses.includes(status) && (isAdmin || !adminOnly),
  );

export const tabsFor = (isAdmin) =>
  [...setupTabs, ...driverTabs, ...officeTabs]
    .filter(({ only }) => !only || (only === 'admin') === isAdmin)
    .sort((a, b) => a.order - b.order);
