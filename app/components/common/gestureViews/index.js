// Everything that uses Reanimated or Gesture Handler is in this folder, so that the web twin can load it apart.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { SlidingPanel, ZoomablePhoto } from './views';
