import { templateFor } from '@prestart/domain';
import { useMemo } from 'react';

import useFleet from './useFleet';
import { faultLine, groundingFault } from '../../utils/vehicleFaults';

function hindranceOf(vehicle, template) {
  const fault = groundingFault(vehicle);
  if (vehicle.condition === 'unfit') return fault ? faultLine(fault) : 'It has a Critical fault.';
  return template ? null : 'No checklist is published for it.';
}

/** The fleet's trailers as `{vehicle, template, hindrance}`, where `hindrance` says why one can't be taken. */
export default function useTrailerChoices() {
  const { data } = useFleet();
  return useMemo(
    () =>
      (data?.vehicles ?? [])
        .filter((vehicle) => vehicle.towed)
        .map((vehicle) => {
          const template = templateFor(data.templates, vehicle.type);
          return { vehicle, template, hindrance: hindranceOf(vehicle, template) };
        }),
    [data],
  );
}
