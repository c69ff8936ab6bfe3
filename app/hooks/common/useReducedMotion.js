export { useReducedMotion as default } from 'react-native-reanimated';
