import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Notice from './Notice';
import Touch from './Touch';
import { SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** Narrow enough to leave the back chip free. One that can't be tapped lets taps through. */
function ToastCard({ onPress, hide, ...notice }) {
  const { lift } = useTheme();
  const frame = { width: useWindowDimensions().width - 2 * (SPACE.xl + SIZE.tap), maxWidth: 420 };
  const card = <Notice {...notice} style={{ boxShadow: lift }} />;
  if (!onPress) return <View style={[frame, { pointerEvents: 'none' }]}>{card}</View>;
  const open = () => {
    hide();
    onPress();
  };
  return (
    <Touch onPress={open} style={frame}>
      {card}
    </Touch>
  );
}

const CONFIG = { notice: ({ isVisible, props, hide }) => isVisible && <ToastCard {...props} hide={hide} /> };

/** Draws what `showToast` is given. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast type="notice" config={CONFIG} topOffset={top + SPACE.sm} />;
}
