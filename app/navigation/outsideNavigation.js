import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens the screen that was asked for before the navigator was ready, as after a cold start from an alert. */
export function openWaitingScreen() {
  if (!waiting || !navigationRef.isReady()) return;
  const { name, params, options } = waiting;
  waiting = null;
  if (navigationRef.getRootState().routeNames.includes(name)) navigationRef.navigate(name, params, options);
}

/** Opens a stack screen from anywhere, inside React or not. One that this user doesn't have is ignored. */
export function openScreen(name, params, options) {
  waiting = { name, params, options };
  openWaitingScreen();
}

/** Closes any stack screens, and shows a tab. */
export const openTab = (name, params) => openScreen('Tabs', { screen: name, params }, { pop: true });
