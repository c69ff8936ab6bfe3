import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '../../constants/tokens';
import useAnnouncement from '../../hooks/common/useAnnouncement';
import useTheme from '../../hooks/common/useTheme';
import { AppText, Icon } from '../common';

/** Go or stop, readable from arm's length. One with no `icon` is still being decided. */
export default function Verdict({ tone, icon, title, message }) {
  const { colors, tones } = useTheme();
  const { tint, border, text } = tones[tone];
  useAnnouncement(title, message);
  return (
    <View role="alert" aria-live="assertive" style={[styles.card, { backgroundColor: tint, borderColor: border }]}>
      <View style={[styles.disc, { backgroundColor: text }]}>
        {icon ? <Icon name={icon} size={44} color="card" /> : <ActivityIndicator aria-hidden color={colors.card} />}
      </View>
      <AppText center role="heading" variant="display" color={tone} maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      <AppText center variant="heading" style={styles.words}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.xl,
    borderWidth: 1,
  },
  disc: {
    width: 76,
    height: 76,
    marginBottom: SPACE.xs,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { width: '100%' },
  title: { width: '100%', maxWidth: 256 },
});
