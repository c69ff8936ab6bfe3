import { SPANS } from '@prestart/domain';

import useCompanyTime from '../../hooks/useCompanyTime';
import useVehicle from '../../hooks/useVehicle';
import { Button, Panel, StatusPill } from '../common';
import UnfitNotice from '../Driver/UnfitNotice';

/** A finished check with no shift yet, which can still start one. */
export default function ReadyCard({ prestart, onStart }) {
  const { time } = useCompanyTime();
  const vehicle = useVehicle(prestart.vehicle_id);
  const until = Date.parse(prestart.submitted_at) + SPANS.prestartLife;
  return (
    <Panel
      icon="key-outline"
      tone="accent"
      title={`${prestart.registration} is checked`}
      subtitle={`No shift yet. Good until ${time(until)}.`}
      action={vehicle?.in_use && <StatusPill kind="condition" value="in_use" />}
    >
      {vehicle?.condition === 'unfit' ? (
        <UnfitNotice vehicle={vehicle} advice="No shift starts until this is resolved." />
      ) : (
        <Button kind="tinted" icon="play" label="Start shift" onPress={onStart} />
      )}
    </Panel>
  );
}
