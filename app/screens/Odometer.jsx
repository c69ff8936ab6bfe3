import { hasMeter, WORDS } from '@prestart/domain';

import { Button, FormFailure, NothingHere, Notice, Page, Panel, Pill } from '../components/common';
import UnfitNotice from '../components/FaultReport/UnfitNotice';
import StartReading from '../components/Shift/StartReading';
import ChosenTrailers from '../components/VehiclePicker/ChosenTrailers';
import useConnection from '../hooks/common/useConnection';
import useOdometer from '../hooks/shifts/useOdometer';
import { conditionLook } from '../utils/readiness';

const IN_USE = { message: 'You can check it now, and start once their shift has ended.' };
const IN_USE_OFFLINE = {
  tone: 'warning',
  message: 'That was so when this phone last had signal. You can check it now, and will be asked if it is free.',
};

const archived = (pickAnother) => ({
  icon: 'archive-outline',
  title: 'This vehicle was archived',
  message: "It can't be checked or go on a shift.",
  action: { label: 'Pick another vehicle', onPress: pickAnother },
});

function noChecklist(vehicle, refresh) {
  const scope = vehicle.type ? `for the type "${vehicle.type}", or for any vehicle` : 'for any vehicle';
  return {
    icon: 'clipboard-outline',
    title: `No checklist for ${vehicle.registration}`,
    message: `An admin must publish a checklist ${scope}.`,
    action: { label: 'Check again', onPress: refresh },
  };
}

export default function Odometer({ navigation, route }) {
  const { vehicle, template, form, trailers, refresh } = useOdometer(route.params);
  const { offline } = useConnection();
  if (!template) {
    const reason = vehicle ? noChecklist(vehicle, refresh) : archived(() => navigation.popTo('VehiclePicker'));
    return (
      <Page centered>
        <NothingHere tone="warning" {...reason} />
      </Page>
    );
  }

  const isUnfit = vehicle.condition === 'unfit';
  return (
    <Page footer={<Button label="Continue" onPress={form.submit} />}>
      <UnfitNotice vehicle={vehicle} advice="You can still check it, but no shift starts until this is resolved." />
      {vehicle.in_use && !isUnfit && <Notice title={WORDS.vehicleInUse} {...(offline ? IN_USE_OFFLINE : IN_USE)} />}
      <Panel
        icon="truck"
        title={vehicle.registration}
        subtitle={vehicle.name}
        action={<Pill {...conditionLook(vehicle)} />}
      >
        {hasMeter(vehicle.meter) && <StartReading form={form} vehicle={vehicle} autoFocus={!isUnfit} />}
      </Panel>
      <ChosenTrailers {...trailers} />
      <FormFailure form={form} />
    </Page>
  );
}
