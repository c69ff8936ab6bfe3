import { MOST_TRAILERS, odometerWarning, readOdometer, startReadingSchema, templateFor } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import useLocationAccess from '../location/useLocationAccess';
import useFleet, { useVehicle, useTrailerChoices } from '../vehicles/useFleet';

/**
 * The step between picking a vehicle and checking it: its reading and its trailers. `template` is null when no
 * checklist fits the vehicle. A chosen trailer that has a `blockReason` is left behind.
 * @param {{vehicleId: string, trailers?: string}} params `trailers` holds ids, between commas
 */
export default function useOdometer({ vehicleId, trailers: offered = '' }) {
  const navigation = useNavigation();
  const { checklist } = useRuntime();
  const { askOnce } = useLocationAccess();
  const fleet = useFleet();
  const vehicle = useVehicle(vehicleId);
  const template = vehicle ? templateFor(fleet.data.templates, vehicle.type) : null;

  const choices = useTrailerChoices();
  const [trailerIds, setTrailerIds] = useState(offered.split(','));
  const chosen = trailerIds.flatMap((id) => choices.find((choice) => choice.vehicle.id === id) ?? []);
  const going = chosen.filter((choice) => !choice.blockReason).slice(0, MOST_TRAILERS);
  const unfit = chosen.map((choice) => choice.vehicle).filter(({ condition }) => condition === 'unfit');

  const form = useForm({
    initialValues: { odometer: '' },
    schema: startReadingSchema(vehicle?.meter),
    async onSubmit({ odometer }) {
      await askOnce();
      const truck = { vehicle, template, odometer: odometer === '' ? undefined : odometer };
      await checklist.begin({ ...truck, trailers: going, leftBehind: unfit.map(({ registration }) => registration) });
      // Back from the checklist leads home, where the draft waits, and not to a step that would replace it.
      navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name: 'ChecklistRun' }] });
    },
  });

  return {
    vehicle,
    template,
    form,
    refresh: fleet.refetch,
    trailers: {
      chosen,
      others: going.length < MOST_TRAILERS ? choices.filter((choice) => !chosen.includes(choice)) : [],
      add: (choice) => setTrailerIds((ids) => [...ids, choice.vehicle.id]),
      remove: (choice) => setTrailerIds((ids) => ids.filter((id) => id !== choice.vehicle.id)),
    },
  };
}

const PAUSE_MS = 900;

/** The warning for a typed reading, or null. One with fewer digits than `last` is left alone until typing pauses. */
export function useOdometerWarning(typed, last, meter) {
  const [pausedOn, setPausedOn] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const reading = readOdometer(typed, meter);
  const unfinished = String(reading).length < String(last).length && pausedOn !== typed;
  return reading >= 0 && !unfinished ? odometerWarning(reading, last, meter) : null;
}
