import { templateFor } from '@prestart/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectAccount } from '../../redux/sessionSlice';
import { templatesQuery, vehiclesQuery } from '../../services/reads/fleetQueries';
import { fleetView } from '../../services/reads/fleetView';
import { faultLine, groundingFault } from '../../utils/vehicleFaults';
import useRuntime from '../common/useRuntime';

/**
 * Active vehicles and published checklists as this phone knows them, with its own unsent work counted in. It has
 * the shape of a read: `data` is `{vehicles, templates, loadedAt}`, where `loadedAt` is the age of that knowledge.
 */
export default function useFleet() {
  const runtime = useRuntime();
  const vehicles = useQuery(vehiclesQuery(runtime));
  const templates = useQuery(templatesQuery(runtime));
  const localRecords = useSelector((state) => state.localRecords);
  const account = useSelector(selectAccount);

  const data = useMemo(
    () =>
      vehicles.data &&
      templates.data && {
        vehicles: fleetView(vehicles.data, localRecords, account).filter((vehicle) => !vehicle.archived),
        templates: templates.data,
        loadedAt: vehicles.data.loaded_at,
      },
    [vehicles.data, templates.data, localRecords, account],
  );
  const error = vehicles.error ?? templates.error;
  return { data, error, isPending: !data && !error, refetch: runtime.refresh };
}

/** One active vehicle as this phone knows it, or undefined. */
export function useVehicle(id) {
  return useFleet().data?.vehicles.find((vehicle) => vehicle.id === id);
}

function blockReasonOf(vehicle, template) {
  const fault = groundingFault(vehicle);
  if (vehicle.condition === 'unfit') return fault ? faultLine(fault) : 'It has a Critical fault.';
  return template ? null : 'No checklist is published for it.';
}

/** The fleet's trailers as `{vehicle, template, blockReason}`, where `blockReason` says why one can't be taken. */
export function useTrailerChoices() {
  const { data } = useFleet();
  return useMemo(
    () =>
      (data?.vehicles ?? [])
        .filter((vehicle) => vehicle.towed)
        .map((vehicle) => {
          const template = templateFor(data.templates, vehicle.type);
          return { vehicle, template, blockReason: blockReasonOf(vehicle, template) };
        }),
    [data],
  );
}
