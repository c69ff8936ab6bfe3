import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import { CORNER, SPACE } from '../../constants/tokens';
import useAnnouncement from '../../hooks/common/useAnnouncement';
import useTheme from '../../hooks/common/useTheme';

const ICONS = { success: 'checkmark-circle', warning: 'warning', error: 'alert-circle' };

/** A tinted banner. Warnings and errors are read out as they appear. Children, such as a button, go underneath. */
export default function Notice({ tone = 'info', icon, title, message, style, children }) {
  const { tint, border } = useTheme().tones[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert && title, isAlert && message);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint, borderColor: border }, style]}
    >
      <Row align="flex-start">
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={tone} />
        <View style={styles.words}>
          {Boolean(title) && (
            <AppText variant="strong" color={tone}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText variant="small" color="soft">
              {message}
            </AppText>
          )}
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, gap: SPACE.md, borderRadius: CORNER.lg, borderWidth: 1 },
  words: { flex: 1, minWidth: 0, gap: 2, paddingTop: 1 },
});
