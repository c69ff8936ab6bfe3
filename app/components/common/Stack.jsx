import { View } from 'react-native';

import { SPACE } from '../../constants/tokens';

/** Children one under another, `gap` (a key of SPACE) apart. */
export default function Stack({ gap = 'md', grow, style, ...props }) {
  return <View {...props} style={[{ gap: SPACE[gap] }, grow && { flex: 1, minWidth: 0 }, style]} />;
}
