import { useWindowDimensions } from 'react-native';

import { SIZE } from '../../constants/tokens';

/** Whether the window is wide enough for the desk layout. */
export default function useIsDesk() {
  return useWindowDimensions().width >= SIZE.desk;
}
