import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import MoreRow from './MoreRow';
import { statusLook } from '../../constants/statuses';
import { CORNER, SPACE } from '../../constants/tokens';
import useNow from '../../hooks/common/useNow';
import useShowMore from '../../hooks/common/useShowMore';
import useTheme from '../../hooks/common/useTheme';
import { counted } from '../../utils/counted';
import { ago } from '../../utils/durations';
import { excerpt } from '../../utils/excerpt';
import { raisedAgainMarks } from '../../utils/recordMarks';
import { AppText, Icon, Panel, Row } from '../common';
import RecordRow from '../RecordLists/RecordRow';

/** The one solid block of colour in the app. It leads the dashboard until every serious fault is acknowledged. */
export default function UnansweredFaults({ faults }) {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const now = useNow();
  const { shown, showMore } = useShowMore(faults, 3);
  if (faults.length === 0) return null;

  const { tone } = statusLook('severity', faults[0].severity);
  return (
    <View style={[styles.frame, { backgroundColor: tones[tone].text }]}>
      <Row role="alert" gap="md" style={styles.header}>
        <Icon name="alert-circle" size={26} color="card" />
        <AppText variant="heading" color="card" style={styles.title}>
          {`${counted(faults.length, 'serious fault')} not acknowledged`}
        </AppText>
      </Row>
      <Panel rows style={styles.rows}>
        {shown.map((fault) => (
          <RecordRow
            key={fault.id}
            noun="Not acknowledged"
            title={excerpt(fault.description)}
            details={[fault.registration, fault.item_label, fault.status === 'open' && ago(fault.created_at, now)]}
            marks={[statusLook('severity', fault.severity), ...raisedAgainMarks(fault)]}
            onPress={() => navigation.navigate('DefectDetail', { id: fault.id })}
          />
        ))}
        {showMore && <MoreRow label="Show more faults" tone={tone} onPress={showMore} />}
      </Panel>
    </View>
  );
}

const EDGE = 2;

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER.xl, padding: EDGE },
  header: { paddingHorizontal: SPACE.lg - EDGE, paddingVertical: SPACE.md },
  title: { flex: 1, minWidth: 0 },
  rows: { borderRadius: CORNER.xl - EDGE, borderWidth: 0 },
});
