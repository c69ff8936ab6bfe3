import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useWhen } from '../../hooks/common/useCompanyTime';
import { counted } from '../../utils/counted';
import { excerpt } from '../../utils/excerpt';
import { AppText, Button, ListRow, Row, Stack } from '../common';

/** One thing that waits to be sent. Only one that the server refused can be discarded. */
export default function PendingItem({ row, onRetry, onDiscard }) {
  const when = useWhen();
  const { title, icon, problem, failures } = row;
  const detail = [
    row.kind === 'points' ? counted(row.count, 'location point') : when(row.created_at),
    row.kind === 'fault' && excerpt(row.body.description),
    row.resent && !problem && 'sending again, since the office restored a backup',
    failures > 0 && !problem && 'trying again shortly',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <ListRow icon={icon} tone={problem ? 'error' : 'info'} title={title} subtitle={detail} />
      {problem && (
        <Stack style={styles.problem}>
          <AppText color="error">{problem.message}</AppText>
          <Row wrap>
            <Button
              kind="tinted"
              icon="refresh"
              label="Retry"
              aria-label={`Retry ${title}, ${detail}`}
              onPress={onRetry}
              style={styles.choice}
            />
            {!problem.retryable && (
              <Button
                kind="outline"
                label="Discard"
                aria-label={`Discard ${title}, ${detail}`}
                onPress={onDiscard}
                style={styles.choice}
              />
            )}
          </Row>
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  choice: { flexGrow: 1 },
});
