import { startOdometerSchema, templateFor, odometerWarning, readOdometer } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';

import { useEffect, useState } from 'react';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import useLocationAccess from '../location/useLocationAccess';
import useFleet, { useVehicle } from '../vehicles/useFleet';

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

const PAUSE_MS = 900;

/** The warning for a typed reading, or null. One with fewer digits than `last` is left alone until typing pauses. */
export function useOdometerDoubt(typed, last) {
  const [pausedOn, setPausedOn] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const reading = readOdometer(typed);
  const unfinished = String(reading).length < String(last).length && pausedOn !== typed;
  return reading >= 0 && !unfinished ? odometerWarning(reading, last) : null;
}
