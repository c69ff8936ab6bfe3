import Ionicons from '@expo/vector-icons/Ionicons';

import useTheme from '../../hooks/useTheme';

/** An Ionicon, silent to screen readers. `color` is a colour token or a tone, as for AppText. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors, tones } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? tones[color].text} style={style} />;
}
