import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useWhen } from '../../hooks/common/useCompanyTime';
import useTheme from '../../hooks/common/useTheme';
import { timelineLines } from '../../utils/timelineLines';
import { AppText, IconChip, Panel, Row } from '../common';
import FaultPhotos from '../RecordDetail/FaultPhotos';

/** Who reported a fault, who was told, how it reached them, and who dealt with it. */
export default function Timeline({ steps }) {
  const { colors } = useTheme();
  const when = useWhen();
  const lines = timelineLines(steps);
  return (
    <Panel icon="time-outline" tone="accent" title="Timeline">
      <View role="list">
        {lines.map(({ title, who, at, arrivedAt, note, photo_paths, icon, tone }, index) => {
          const last = index === lines.length - 1;
          return (
            <Row key={index} role="listitem" gap="md" align="stretch">
              <View style={styles.rail}>
                <IconChip icon={icon} tone={tone} size={28} />
                {!last && <View style={[styles.thread, { backgroundColor: colors.border }]} />}
              </View>
              <View style={[styles.words, !last && styles.spaced]}>
                <AppText variant="strong">{title}</AppText>
                {Boolean(note) && <AppText selectable>{note}</AppText>}
                {Boolean(who) && (
                  <AppText variant="small" color="soft">
                    {who}
                  </AppText>
                )}
                <AppText variant="small" color="muted">
                  {arrivedAt ? `${when(at)} · arrived ${when(arrivedAt)}` : when(at)}
                </AppText>
                <FaultPhotos report={{ photo_paths }} of={`step ${index + 1}`} size={64} />
              </View>
            </Row>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  rail: { width: 36, alignItems: 'center' },
  thread: { flex: 1, width: 2 },
  words: { flex: 1, minWidth: 0, gap: 2 },
  spaced: { paddingBottom: SPACE.lg },
});
