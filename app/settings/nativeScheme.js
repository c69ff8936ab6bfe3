import { Appearance } from 'react-native';

/** Has the platform's own parts, such as its pickers and dialogs, follow the chosen appearance. */
export const setNativeScheme = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
