import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSetupState } from '../../hooks/setup/useSetupReads';
import { useStarterChecklists } from '../../hooks/setup/useTemplates';
import { AppText, Button, IconChip, Panel, ProgressBar, Row, Stack } from '../common';
import StarterSheet from './StarterSheet';

function Step({ icon, title, detail, done, current }) {
  const waitingTone = current ? 'accent' : undefined;
  return (
    <Row gap="md">
      <IconChip icon={done ? 'checkmark' : icon} tone={done ? 'success' : waitingTone} />
      <Stack grow gap="none">
        <AppText variant="strong" color={current ? 'text' : 'soft'}>
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {done ? 'Done' : detail}
        </AppText>
      </Stack>
    </Row>
  );
}

/** Leads a new owner through a vehicle, its checklist and a driver. It draws nothing once all three are there. */
export default function FirstRunCard() {
  const navigation = useNavigation();
  const setup = useSetupState();
  const { adopt, adopting } = useStarterChecklists();
  const [choosing, setChoosing] = useState(false);
  if (!setup) return null;

  const { vehicles, unchecked, members, invites } = setup;
  const steps = [
    {
      icon: 'truck',
      title: 'A vehicle',
      detail: 'Its registration and type',
      done: vehicles.length > 0,
      button: { label: 'Add a vehicle', onPress: () => navigation.navigate('VehicleForm') },
    },
    {
      icon: 'clipboard-outline',
      title: 'Its checklist',
      detail: 'Take a starter, or write your own',
      done: unchecked.length < vehicles.length,
      button: { label: 'Choose a checklist', busy: Boolean(adopting), onPress: () => setChoosing(true) },
    },
    {
      icon: 'person-add-outline',
      title: 'A driver',
      detail: 'Invited by phone number',
      // An owner who drives alone has finished too.
      done: members.length + invites.length > 1 || vehicles.some((vehicle) => vehicle.last_checked_at),
      button: { label: 'Invite a driver', onPress: () => navigation.navigate('InviteForm') },
    },
  ];
  const next = steps.find((step) => !step.done);
  if (!next) return null;

  const doneCount = steps.filter((step) => step.done).length;
  return (
    <Panel
      icon="flag-outline"
      tone="accent"
      title="Get ready for the first pre-start"
      subtitle={`${doneCount} of ${steps.length} done`}
    >
      <ProgressBar label="Set-up progress" percent={Math.round((doneCount * 100) / steps.length)} height={6} />
      {steps.map((step) => (
        <Step key={step.title} {...step} current={step === next} />
      ))}
      <Button {...next.button} />
      {choosing && unchecked[0] && (
        <StarterSheet vehicle={unchecked[0]} onAdopt={adopt} onClose={() => setChoosing(false)} />
      )}
    </Panel>
  );
}
