import { calendarDay, OUTCOME_LABELS, stepTitle } from '@prestart/domain';

import { SPACE } from '../../constants/tokens';
import { useWhen } from '../../hooks/common/useCompanyTime';
import { useVehicle } from '../../hooks/vehicles/useFleet';
import { driveOrTow } from '../../utils/combination';
import { AppText, Notice, Stack } from '../common';

export const RETURNS_TO_SERVICE = 'Resolving this fault returns the vehicle to service.';
const OTHER_CRITICALS = 'It stays unfit until this and its other Critical faults are resolved.';

const UNDER_THE_TITLE = { marginStart: SPACE.xl + SPACE.sm, marginTop: -SPACE.xs };
const RESPONSES = ['acknowledged', 'regraded', 'deferred'];

function Resolution({ defect }) {
  const when = useWhen();
  const { outcome, repaired_by, job_ref, returns_to_service } = defect;
  const work = [repaired_by && `Work done by ${repaired_by}`, job_ref && `Job ${job_ref}`].filter(Boolean).join(' · ');
  const summary = [OUTCOME_LABELS[outcome], when(defect.resolved_at)].filter(Boolean).join(' · ');
  return (
    <Notice
      tone={outcome === 'repaired' ? 'success' : 'neutral'}
      icon="checkmark-circle"
      title={`Resolved by ${defect.resolved_by_name}`}
      message={`${summary}${returns_to_service ? '. This returned the vehicle to service.' : ''}`}
    >
      <Stack gap="xs" style={UNDER_THE_TITLE}>
        <AppText selectable>{defect.resolution_note}</AppText>
        {Boolean(work) && (
          <AppText selectable variant="small" color="soft">
            {work}
          </AppText>
        )}
      </Stack>
    </Notice>
  );
}

/** The latest response, or why the fault needs another. */
function Response({ defect }) {
  const when = useWhen();
  const { timeline = [], deferred_until } = defect;
  if (deferred_until) {
    return (
      <Notice icon="calendar" title={`Deferred until ${calendarDay(deferred_until)}`} message={defect.deferral_note} />
    );
  }
  if (defect.worsened) {
    const news = timeline.findLast((step) => step.worse);
    const message = `${news.who} · ${when(news.at)}. No admin has acknowledged this.`;
    return <Notice tone="warning" icon="trending-up" title={stepTitle(news)} message={message} />;
  }
  if (defect.overdue) {
    return (
      <Notice tone="warning" icon="alarm" title="Its deferral has ended" message="Resolve it, or defer it again." />
    );
  }
  if (defect.status !== 'acknowledged') return null;
  const latest = timeline.findLast(({ step, who }) => RESPONSES.includes(step) && who);
  const { who, at } = latest ?? { who: defect.acknowledged_by_name, at: defect.acknowledged_at };
  return <Notice icon="eye" title={`Acknowledged by ${who}`} message={when(at)} />;
}

/** Who has a fault in hand, and what it means for the vehicle. `forAdmin` adds what resolving it would do. */
export default function FaultState({ defect, forAdmin }) {
  const vehicle = useVehicle(defect.vehicle_id);
  if (defect.status === 'resolved') return <Resolution defect={defect} />;
  return (
    <>
      {forAdmin && defect.severity === 'critical' && (
        <Notice
          tone="error"
          icon="hand-left"
          title={`${defect.current_registration} is unfit to ${driveOrTow(vehicle)}`}
          message={defect.returns_to_service ? RETURNS_TO_SERVICE : OTHER_CRITICALS}
        />
      )}
      <Response defect={defect} />
    </>
  );
}
