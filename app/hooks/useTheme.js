import { useColorScheme } from 'react-native';

import { DARK, LIGHT } from '../constants/tokens';
import { useAppearance } from '../settings/appearance';

/** The colours in force: `{dark, colors, tones, shadow, lift}`. The same object until the appearance changes. */
export default function useTheme() {
  const system = useColorScheme();
  const { appearance } = useAppearance();
  return (appearance === 'system' ? system : appearance) === 'dark' ? DARK : LIGHT;
}
