// The browser's own elements keep react-native-svg out of the first screen.
export const Svg = 'svg';
export const Path = 'path';
