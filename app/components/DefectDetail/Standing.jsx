import { SPACE } from '../../constants/tokens';
import { useWhen } from '../../hooks/common/useCompanyTime';
import { AppText, Notice } from '../common';

export const RETURNS_TO_SERVICE = 'Resolving this fault returns the vehicle to service.';
const OTHER_CRITICALS = 'It stays unfit until this and its other Critical faults are resolved.';

const UNDER_THE_TITLE = { marginStart: SPACE.xl + SPACE.sm, marginTop: -SPACE.xs };

/** Who has a fault in hand, and what it means for the vehicle. `forAdmin` adds what resolving it would do. */
export default function Standing({ defect, forAdmin }) {
  const when = useWhen();
  const { status, returns_to_service } = defect;
  if (status === 'resolved') {
    return (
      <Notice
        tone="success"
        title={`Resolved by ${defect.resolved_by_name}`}
        message={`${when(defect.resolved_at)}${returns_to_service ? '. This returned the vehicle to service.' : ''}`}
      >
        <AppText selectable style={UNDER_THE_TITLE}>
          {defect.resolution_note}
        </AppText>
      </Notice>
    );
  }
  return (
    <>
      {forAdmin && defect.severity === 'critical' && (
        <Notice
          tone="error"
          icon="hand-left"
          title={`${defect.registration} is unfit to drive`}
          message={returns_to_service ? RETURNS_TO_SERVICE : OTHER_CRITICALS}
        />
      )}
      {status === 'acknowledged' && (
        <Notice
          icon="eye"
          title={`Acknowledged by ${defect.acknowledged_by_name}`}
          message={`${when(defect.acknowledged_at)}${defect.worsened ? ', before it got worse' : ''}`}
        />
      )}
    </>
  );
}
