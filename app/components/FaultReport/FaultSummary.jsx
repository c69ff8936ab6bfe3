import { AppText, Row, Stack, StatusPill } from '../common';

/** A fault in brief: its severity beside a `title`, then the driver's words. */
export default function FaultSummary({ fault, title, lines }) {
  return (
    <Stack gap="xs">
      <Row wrap spread>
        <AppText variant="strong" style={{ flexShrink: 1 }}>
          {title}
        </AppText>
        <StatusPill kind="severity" value={fault.severity} />
      </Row>
      <AppText color="soft" numberOfLines={lines}>
        {fault.description}
      </AppText>
    </Stack>
  );
}
