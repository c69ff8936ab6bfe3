import { View } from 'react-native';

import { SPACE } from '../../constants/tokens';

/** Children side by side, `gap` (a key of SPACE) apart. */
export default function Row({ gap = 'sm', wrap, spread, align = 'center', style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    gap: SPACE[gap],
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <View {...props} style={[layout, style]} />;
}
