import { useState } from 'react';

import ReportSheet, { VehicleSheet } from './ReportSheet';
import UnsavedFault from './UnsavedFault';
import { useReportForms } from '../../hooks/faults/useReportFault';
import { Button } from '../common';

/**
 * "Report a fault", its sheet, and any such fault that was left half typed. It is about a `vehicle` or a `shift`, and
 * with neither it asks which vehicle.
 */
export default function ReportFault({ vehicle, shift }) {
  const { vehicles, openKey, putAside, reopen, openOnVehicle, openOnShift } = useReportForms();
  const [isChoosing, setChoosing] = useState(false);

  function open() {
    if (shift) openOnShift(shift);
    else if (vehicle) openOnVehicle(vehicle);
    else setChoosing(true);
  }

  return (
    <>
      {putAside
        .filter((form) => !vehicle || form.vehicle?.id === vehicle.id)
        .map(({ key, vehicle: on, item_label }) => (
          <UnsavedFault
            key={key}
            named
            about={[on?.registration, item_label].filter(Boolean).join(', ') || 'Your shift'}
            onFinish={() => reopen(key)}
          />
        ))}
      <Button kind="outline" icon="warning-outline" label="Report a fault" onPress={open} />
      <VehicleSheet open={isChoosing} vehicles={vehicles} onChoose={openOnVehicle} onClose={() => setChoosing(false)} />
      {openKey && <ReportSheet formKey={openKey} />}
    </>
  );
}
