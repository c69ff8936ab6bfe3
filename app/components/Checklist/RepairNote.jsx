import useCompanyTime from '../../hooks/common/useCompanyTime';
import { AppText, Icon, Row, Stack } from '../common';
import Inset from './Inset';

/** What was wrong and what was done about it, for the first driver to check the vehicle afterwards. */
export default function RepairNote({ repair }) {
  const { day } = useCompanyTime();
  return (
    <Inset tone="success">
      <Stack gap="xs">
        <Row gap="xs">
          <Icon name="build" size={16} color="success" />
          <AppText variant="strong" color="success" style={{ flex: 1 }}>
            Repaired · {day(repair.resolved_at)}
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
