import { DARK, LIGHT } from '../../constants/tokens';
import { useAppearance } from '../../settings/appearance';

/** The colours in force: `{dark, colors, tones, shadow, lift}`. The same object until the appearance changes. */
export default function useTheme() {
  return useAppearance().dark ? DARK : LIGHT;
}
