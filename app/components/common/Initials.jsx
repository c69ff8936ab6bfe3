import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { CORNER } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** A person's first and last initials on a disc, or a figure for a name with no letters. */
export default function Initials({ name, size = 44, tone = 'accent' }) {
  const { tones } = useTheme();
  const firsts = (name ?? '').split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const letters = firsts.length > 1 ? firsts[0] + firsts.at(-1) : firsts[0];
  const disc = { width: size, height: size, borderRadius: CORNER.pill, backgroundColor: tones[tone].tint };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      {letters ? (
        <AppText variant={size < 44 ? 'label' : 'heading'} color={tone} allowFontScaling={false}>
          {letters.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color={tone} />
      )}
    </View>
  );
}
