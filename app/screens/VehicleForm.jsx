import { Button, FormFailure, Notice, Page, Panel, TextField } from '../components/common';
import VehicleTypeField from '../components/Setup/VehicleTypeField';
import useVehicleForm from '../hooks/vehicles/useVehicleForm';

export default function VehicleForm({ route }) {
  const vehicle = route.params?.vehicle;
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
