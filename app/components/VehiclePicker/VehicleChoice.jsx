import { statusLook } from '../../constants/statuses';
import { SPACE } from '../../constants/tokens';
import { inUseLines } from '../../utils/combination';
import { counted } from '../../utils/counted';
import { conditionLook } from '../../utils/readiness';
import { faultLine, groundingFault } from '../../utils/vehicleFaults';
import { AppText, Icon, Pill, Row, Stack, StatusPill, Touch } from '../common';

function faultSummaryOf(vehicle) {
  const grounding = groundingFault(vehicle);
  if (grounding) return faultLine(grounding);
  return vehicle.faults.length > 0
    ? counted(vehicle.faults.length + (vehicle.unlisted_faults ?? 0), 'known fault')
    : null;
}

/** A vehicle in the picker, with its registration large enough to match against the plate in the dark. */
export default function VehicleChoice({ vehicle, onPress }) {
  const { registration, name, type, in_use } = vehicle;
  const details = [name, type, ...inUseLines(vehicle)].filter(Boolean).join(' · ');
  const trouble = faultSummaryOf(vehicle);
  const condition = conditionLook(vehicle);
  const spoken = [registration, in_use && statusLook('condition', 'in_use').label, condition.label, details, trouble];
  return (
    <Touch aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={{ padding: SPACE.lg }}>
      <Row gap="md">
        <Stack grow gap="xs">
          <Row wrap spread>
            <AppText variant="title" style={{ flexShrink: 1 }}>
              {registration}
            </AppText>
            <Row wrap gap="xs" style={{ flexShrink: 1 }}>
              {in_use && <StatusPill kind="condition" value="in_use" />}
              <Pill {...condition} />
            </Row>
          </Row>
          {Boolean(details) && <AppText color="muted">{details}</AppText>}
          {trouble && (
            <AppText variant="label" color={condition.tone} numberOfLines={2}>
              {trouble}
            </AppText>
          )}
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Touch>
  );
}
