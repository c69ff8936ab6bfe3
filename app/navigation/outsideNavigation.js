import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens the screen that was asked for before the navigator was ready, as after a cold start from an alert. */
export function openWaitingScreen() {
  if (!waiting || !navigationRef.isReady()) return;
  const { name, params } = waiting;
  waiting = null;
  if (navigationRef.getRootState().routeNames.includes(name)) navigationRef.navigate(name, params);
}

/** Opens a stack screen from anywhere, inside React or not. One that this user doesn't have is ignored. */
export function openScreen(name, params) {
  waiting = { name, params };
  openWaitingScreen();
}
