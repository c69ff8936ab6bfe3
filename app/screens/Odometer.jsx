import { WORDS } from '@prestart/domain';

import { Button, FormFailure, NothingHere, Notice, Page, Panel, StatusPill } from '../components/common';
import UnfitNotice from '../components/FaultReport/UnfitNotice';
import StartReading from '../components/Shift/StartReading';
import useOdometer from '../hooks/shifts/useOdometer';

function cannotCheck(vehicle) {
  if (!vehicle) return { title: 'This vehicle was archived', message: 'Go back and pick another.' };
  const scope = vehicle.type ? `for the type "${vehicle.type}", or for any vehicle` : 'for any vehicle';
  return { title: `No checklist for ${vehicle.registration}`, message: `An admin must publish a checklist ${scope}.` };
}

export default function Odometer({ route }) {
  const { vehicle, template, form, refresh } = useOdometer(route.params.vehicleId);
  if (!template) {
    return (
      <Page centered>
        <NothingHere
          icon="clipboard-outline"
          tone="warning"
          {...cannotCheck(vehicle)}
          action={{ label: 'Check again', onPress: refresh }}
        />
      </Page>
    );
  }

  const isUnfit = vehicle.condition === 'unfit';
  return (
    <Page footer={<Button label="Continue" onPress={form.submit} />}>
      <UnfitNotice vehicle={vehicle} advice="You can still check it, but no shift starts until this is resolved." />
      {vehicle.in_use && !isUnfit && (
        <Notice title={WORDS.vehicleInUse} message="You can check it now, and start once their shift has ended." />
      )}
      <Panel
        icon="truck"
        title={vehicle.registration}
        subtitle={vehicle.name}
        action={<StatusPill kind="condition" value={vehicle.condition} />}
      >
        <StartReading form={form} vehicle={vehicle} autoFocus={!isUnfit} />
        <FormFailure form={form} />
      </Panel>
    </Page>
  );
}
