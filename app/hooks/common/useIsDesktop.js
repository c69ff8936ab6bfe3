import { useWindowDimensions } from 'react-native';

import { SIZE } from '../../constants/tokens';

/** Whether the window is wide enough for the desktop layout. */
export default function useIsDesktop() {
  return useWindowDimensions().width >= SIZE.desktop;
}
