import { Text } from 'react-native';

import { TYPE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** All text. `variant` is a key of TYPE; `color` is a colour token (`soft`, `muted`) or a tone (`error`). */
export default function AppText({ variant = 'body', color = 'text', center, style, ...props }) {
  const { colors, tones } = useTheme();
  const ink = { color: colors[color] ?? tones[color].text };
  return <Text {...props} style={[TYPE[variant], ink, center && { textAlign: 'center' }, style]} />;
}
