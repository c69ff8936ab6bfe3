import { SPANS } from '@prestart/domain';
import { useState } from 'react';

import useCompanyTime from '../../hooks/common/useCompanyTime';
import { useVehicle } from '../../hooks/vehicles/useFleet';
import { Button, Panel, StatusPill } from '../common';
import UnfitNotice from '../FaultReport/UnfitNotice';

/** A finished check with no shift yet, which can still start one. */
export default function ReadyCard({ prestart, onStart, onRefresh }) {
  const { time } = useCompanyTime();
  const vehicle = useVehicle(prestart.vehicle_id);
  const [isAsking, setAsking] = useState(false);
  const until = Date.parse(prestart.submitted_at) + SPANS.prestartLife;

  async function askAgain() {
    setAsking(true);
    await onRefresh();
    setAsking(false);
  }

  return (
    <Panel
      icon="key-outline"
      tone="accent"
      title={`${prestart.registration} is checked`}
      subtitle={`No shift yet. Good until ${time(until)}.`}
      action={vehicle?.in_use && <StatusPill kind="condition" value="in_use" />}
    >
      {vehicle?.condition === 'unfit' ? (
        <>
          <UnfitNotice vehicle={vehicle} advice="No shift starts until this is resolved." />
          <Button kind="outline" icon="refresh" label="See if it is resolved" busy={isAsking} onPress={askAgain} />
        </>
      ) : (
        <Button kind="tinted" icon="play" label="Start shift" onPress={onStart} />
      )}
    </Panel>
  );
}
