import { loadedApart } from '../loadedApart';

// Reanimated, Gesture Handler and the bottom sheet are a quarter of the app, and no first screen needs them.
const view = loadedApart(() => import('./views'));

// In a browser, gestures need no root of their own.
export { View as GestureRoot } from 'react-native';
export const SlidingPanel = view('SlidingPanel');
export const ZoomablePhoto = view('ZoomablePhoto');
