import { isDelayed } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '../../constants/tokens';
import { useMarkRead } from '../../hooks/alerts/useAlertReads';
import useCompanyTime, { useWhen } from '../../hooks/common/useCompanyTime';
import useTheme from '../../hooks/common/useTheme';
import { alertLook, alertTarget } from '../../utils/alertLook';
import { AppText, ListRow, Pill } from '../common';

/** One alert. A tap marks it as read and opens what it is about. `timeOnly` is for a row under the day that it arrived. */
export default function AlertRow({ alert, timeOnly }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const markRead = useMarkRead();
  const when = useWhen(timeOnly);
  const { date } = useCompanyTime();
  const happened = useWhen(timeOnly && date(alert.occurred_at) === date(alert.created_at))(alert.occurred_at);
  const unread = !alert.read_at;
  const target = alertTarget(alert);
  const arrived = isDelayed(alert.occurred_at, alert.created_at) && `Arrived ${when(alert.created_at)}`;
  const time = arrived ? `Happened ${happened}` : happened;

  function open() {
    if (unread) markRead.mutate({ ids: [alert.id] });
    if (target) navigation.navigate(...target);
  }

  return (
    <ListRow
      {...alertLook(alert)}
      title={alert.title}
      titleColor={unread ? 'text' : 'soft'}
      subtitle={alert.body}
      subtitleLines={target ? 3 : undefined}
      aria-label={[unread && 'Unread', alert.title, alert.body, time, arrived].filter(Boolean).join(', ')}
      trailing={unread && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      chevron={Boolean(target)}
      onPress={open}
    >
      <AppText variant="caption" color="muted" style={styles.time}>
        {time}
      </AppText>
      {arrived && <Pill icon="time-outline" label={arrived} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: CORNER.pill },
  time: { marginEnd: SPACE.xs },
});
