import { startOdometerSchema, templateFor } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';

import useFleet from './useFleet';
import useForm from './useForm';
import useLocationAccess from './useLocationAccess';
import useRuntime from './useRuntime';
import useVehicle from './useVehicle';

/** The step between picking a vehicle and checking it. `template` is null when no checklist fits the vehicle. */
export default function useOdometer(vehicleId) {
  const navigation = useNavigation();
  const { checklist } = useRuntime();
  const { askOnce } = useLocationAccess();
  const fleet = useFleet();
  const vehicle = useVehicle(vehicleId);
  const template = vehicle ? templateFor(fleet.data.templates, vehicle.type) : null;

  const form = useForm({
    initialValues: { odometer: '' },
    schema: startOdometerSchema,
    async onSubmit({ odometer }) {
      await askOnce();
      await checklist.begin({ vehicle, template, odometer });
      // Back from the checklist leads home, where the draft waits, and not to a step that would replace it.
      navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name: 'ChecklistRun' }] });
    },
  });

  return { vehicle, template, form, refresh: fleet.refetch };
}
