import { Image } from 'react-native';

import mark from '../../assets/mark.png';
import { SPACE } from '../../constants/tokens';
import { AppText, Stack } from '../common';

export default function Masthead() {
  return (
    <Stack gap="xs" style={{ alignItems: 'center', paddingVertical: SPACE.md }}>
      <Image
        aria-hidden
        accessibilityLabel=""
        source={mark}
        style={{ width: 72, height: 72, marginBottom: SPACE.sm }}
      />
      <AppText center role="heading" variant="display">
        Pre-Start
      </AppText>
      <AppText center color="muted">
        Check it before you drive it.
      </AppText>
    </Stack>
  );
}
