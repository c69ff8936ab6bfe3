import { Button, FilterRow, FormFailure, Notice, Page, Panel, SwitchRow, TextField } from '../components/common';
import LoadedOnce from '../components/Setup/LoadedOnce';
import VehicleTypeField from '../components/Setup/VehicleTypeField';
import { useAllVehicles } from '../hooks/setup/useSetupReads';
import useVehicleForm from '../hooks/vehicles/useVehicleForm';

const MISSING = { title: 'Vehicle not found', message: 'Go back and pick one from the list.' };

const METER_OPTIONS = [
  { value: 'km', label: 'Km' },
  { value: 'mi', label: 'Miles' },
  { value: 'hours', label: 'Hours' },
  { value: 'none', label: 'None' },
];

function meterHint(meter, vehicle) {
  if (meter === null) return 'Until you choose, readings show no unit.';
  if (meter === 'none') return 'Drivers are asked for no reading.';
  const isChange = vehicle?.meter && vehicle.meter !== meter && vehicle.last_odometer !== null;
  return isChange ? 'Earlier records keep their own unit.' : 'Drivers give a reading at each check.';
}

function Form({ vehicle }) {
  const { form, checklist, setTowed, setType, setArchived, archiving } = useVehicleForm(vehicle);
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
        <VehicleTypeField
          form={form}
          onChange={setType}
          name="type"
          label="Type"
          placeholder="Pick below, or type your own"
        />
      </Panel>
      <Panel rows>
        <SwitchRow
          icon="truck-trailer"
          title="Towed"
          subtitle="A trailer is checked with its truck, and joins that shift."
          value={form.values.towed}
          onChange={setTowed}
        />
      </Panel>
      <Panel icon="speedometer-outline" title="Meter" subtitle={meterHint(form.values.meter, vehicle)}>
        <FilterRow
          wrap
          label="Meter"
          options={METER_OPTIONS}
          value={form.values.meter}
          onChange={(meter) => form.setFieldValue('meter', meter)}
        />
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
    <LoadedOnce query={query} record={vehicle} missing={MISSING}>
      {(opened) => <Form vehicle={vehicle ?? opened} />}
    </LoadedOnce>
  );
}
