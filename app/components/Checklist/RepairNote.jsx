import { OUTCOME_LABELS } from '@prestart/domain';

import useCompanyTime from '../../hooks/common/useCompanyTime';
import { AppText, Icon, Row, Stack } from '../common';
import Inset from '../FaultReport/Inset';

/** What was wrong and what was done about it, for the first driver to check the vehicle afterwards. */
export default function RepairNote({ repair }) {
  const { day } = useCompanyTime();
  const outcome = repair.outcome ?? 'repaired';
  const [tone, icon] = outcome === 'repaired' ? ['success', 'build'] : ['neutral', 'eye'];
  return (
    <Inset tone={tone}>
      <Stack gap="xs">
        <Row gap="xs">
          <Icon name={icon} size={16} color={tone} />
          <AppText variant="strong" color={tone} style={{ flex: 1 }}>
            {OUTCOME_LABELS[outcome]} · {day(repair.resolved_at)}
          </AppText>
        </Row>
        <AppText>{repair.resolution_note}</AppText>
        <AppText variant="small" color="soft">
          Was: {repair.description}
        </AppText>
      </Stack>
    </Inset>
  );
}
