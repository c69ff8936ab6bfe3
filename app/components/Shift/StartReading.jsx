import { formatReading, meterName } from '@prestart/domain';

import MeterField from './MeterField';
import { useOdometerWarning } from '../../hooks/shifts/useOdometer';
import { Notice } from '../common';

/** The reading before a check, beside the vehicle's last one. One far from that gets a warning, which never blocks. */
export default function StartReading({ form, vehicle, autoFocus }) {
  const { last_odometer: last, meter } = vehicle ?? {};
  const warning = useOdometerWarning(form.values.odometer, last, meter);
  return (
    <>
      <MeterField
        autoFocus={autoFocus}
        form={form}
        name="odometer"
        meter={meter}
        label={meterName(meter)}
        hint={
          last == null ? 'This is the first reading from this meter.' : `Last reading: ${formatReading(last, meter)}`
        }
      />
      {warning && !form.errorOf('odometer') && <Notice tone="warning" title="Check the reading" message={warning} />}
    </>
  );
}
