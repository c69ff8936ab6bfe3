import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import SectionTabs from './SectionTabs';
import { useRunTally } from '../../hooks/checklist/useChecklistRun';
import { AppText, ProgressBar, Row } from '../common';

const Progress = memo(function Progress({ percent }) {
  return (
    <Row gap="md">
      <View style={styles.bar}>
        <ProgressBar label="Progress" percent={percent} height={10} />
      </View>
      <AppText variant="strong" style={styles.percent}>
        {percent}%
      </AppText>
    </Row>
  );
});

/** The share of required items that are answered, over the run's sections. */
export default function RunHeader(tabs) {
  const { percent, missing } = useRunTally();
  return (
    <>
      <Progress percent={percent} />
      <SectionTabs {...tabs} missing={missing} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  percent: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
