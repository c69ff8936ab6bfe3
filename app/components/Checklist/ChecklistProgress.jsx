import { View } from 'react-native';

import { usePercentAnswered } from '../../hooks/checklist/useChecklistRun';
import { AppText, ProgressBar, Row } from '../common';

/** The share of required items that are answered. */
export default function ChecklistProgress() {
  const percent = usePercentAnswered();
  return (
    <Row gap="md">
      <View style={{ flex: 1 }}>
        <ProgressBar label="Progress" percent={percent} height={10} />
      </View>
      <AppText variant="strong" style={{ minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] }}>
        {percent}%
      </AppText>
    </Row>
  );
}
