import { WORDS } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { statusLook } from '../../constants/statuses';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import useUnsentWork, { useOthersWork } from '../../hooks/outbox/useUnsentWork';
import { AppText, Icon, Row, Touch } from '../common';

/** How much is waiting to be sent. It opens the list. */
export default function SyncBadge() {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { pendingCount, attentionCount } = useUnsentWork();
  const othersWait = useOthersWork().count > 0;
  const waiting = attentionCount > 0 ? 'attention' : 'pending';
  const { tone, icon } = statusLook('sync', pendingCount > 0 || othersWait ? waiting : 'sent');
  const withNoneOfMine = othersWait ? "Someone's work is waiting" : 'All sent';
  const words = [
    attentionCount > 0 && WORDS.needsAttention,
    pendingCount > 0 ? `${pendingCount} pending` : withNoneOfMine,
  ];
  return (
    <Touch
      accessibilityHint="Opens pending items"
      onPress={() => navigation.navigate('Outbox')}
      style={[styles.badge, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Row wrap spread style={styles.words}>
        {words.filter(Boolean).map((word) => (
          <AppText key={word} variant="strong" color={tone} style={styles.word}>
            {word}
          </AppText>
        ))}
      </Row>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: SIZE.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md,
  },
  words: { flex: 1 },
  word: { flexShrink: 1 },
});
