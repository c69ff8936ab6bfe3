import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { CORNER, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

export default function Pill({ label, tone = 'neutral', icon, style }) {
  const { tint, border } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint, borderColor: border }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
