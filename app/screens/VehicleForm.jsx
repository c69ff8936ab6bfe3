import { Button, FormFailure, Notice, Page, Panel, TextField } from '../components/common';
import Opened from '../components/Setup/Opened';
import VehicleTypeField from '../components/Setup/VehicleTypeField';
import { useAllVehicles } from '../hooks/setup/useSetupReads';
import useVehicleForm from '../hooks/vehicles/useVehicleForm';

const MISSING = { title: 'Vehicle not found', message: 'Go back and pick one from the list.' };

function Form({ vehicle }) {
  const { form, checklist, setArchived, archiving } = useVehicleForm(vehicle);
  return (
    <Page
      footer={
        <>
          <FormFailure form={form} />
          <Button label="Save vehicle" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Panel>
        <TextField
          form={form}
          name="registration"
          label="Registration"
          hint="The plate, or a fleet number."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField optional form={form} name="name" label="Name" placeholder="Make and model" autoCapitalize="words" />
        <VehicleTypeField form={form} name="type" label="Type" placeholder="Pick below, or type your own" />
      </Panel>
      <Notice
        tone={checklist ? 'accent' : 'neutral'}
        icon="clipboard-outline"
        message={
          checklist
            ? `Drivers get the checklist ${checklist.name}.`
            : 'The type decides which checklist drivers get. None applies yet.'
        }
      />
      {vehicle && (
        <Button
          small
          kind="plain"
          tone={vehicle.archived ? 'accent' : 'error'}
          icon="archive-outline"
          label={vehicle.archived ? 'Restore vehicle' : 'Archive vehicle'}
          busy={archiving}
          onPress={() => setArchived(!vehicle.archived)}
        />
      )}
    </Page>
  );
}

/** Edits the vehicle `id`, or adds one. */
export default function VehicleForm({ route }) {
  const id = route.params?.id;
  const query = useAllVehicles();
  const vehicle = query.data?.find((one) => one.id === id);
  if (!id) return <Form />;
  return (
    <Opened query={query} record={vehicle} missing={MISSING}>
      {(opened) => <Form vehicle={vehicle ?? opened} />}
    </Opened>
  );
}
