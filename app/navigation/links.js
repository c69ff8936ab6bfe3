import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';

import { navigationRef } from './outsideNavigation';
import { screensFor, tabsFor } from './routes';

/** `VehiclePicker` is at `vehicle-picker` unless it names a path of its own. */
const linkOf = ({ name, path = name.replace(/\B[A-Z]/g, '-$&').toLowerCase(), parse }) => [name, { path, parse }];
const linksOf = (screens) => Object.fromEntries(screens.map(linkOf));

/** The address of each screen that a session has. The first screen lies under a linked one, for Back to go to. */
function configFor(status, isAdmin) {
  const tabs = status === 'member' && { Tabs: { screens: linksOf(tabsFor(isAdmin)) } };
  const screens = { ...tabs, ...linksOf(screensFor(status, isAdmin)) };
  return { path: 'app', initialRouteName: Object.keys(screens)[0], screens };
}

/**
 * Links for one run of the app, in which a new navigator takes over at each change of session. Only the first opens
 * the address that the app was launched with. A link to a member's screen waits until somebody has signed in.
 */
export function createLinks() {
  let launched = false;
  let waiting = null;

  /** @returns {{linking: object, onReady: () => void}} for the navigator of one session */
  return function linksFor(status, isAdmin) {
    const config = configFor(status, isAdmin);
    let ready = false;
    return {
      linking: {
        config,
        prefixes: ['prestart://', 'https://*'],
        // React Navigation's own gives up after 150 ms, which a cold start can take.
        getInitialURL: () => Linking.getInitialURL(),
        getStateFromPath(path) {
          if (launched && !ready) return undefined;
          const state = getStateFromPath(path, config);
          if (!state && status !== 'member') waiting = path;
          return state;
        },
      },
      onReady() {
        launched = ready = true;
        if (status !== 'member' || !waiting) return;
        const state = getStateFromPath(waiting, config);
        waiting = null;
        if (state) navigationRef.dispatch(getActionFromState(state, config));
      },
    };
  };
}
