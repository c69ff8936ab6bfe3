import { formatReading, meterName } from '@prestart/domain';

import ReadingField from './ReadingField';
import { useOdometerDoubt } from '../../hooks/shifts/useOdometer';
import { Notice } from '../common';

/** The reading before a check, beside the vehicle's last one. One far from that gets a warning, which never blocks. */
export default function StartReading({ form, vehicle, autoFocus }) {
  const { last_odometer: last, meter } = vehicle ?? {};
  const doubt = useOdometerDoubt(form.values.odometer, last, meter);
  return (
    <>
      <ReadingField
        autoFocus={autoFocus}
        form={form}
        name="odometer"
        meter={meter}
        label={meterName(meter)}
        hint={
          last == null ? 'This is the first reading from this meter.' : `Last reading: ${formatReading(last, meter)}`
        }
      />
      {doubt && !form.errorOf('odometer') && <Notice tone="warning" title="Check the reading" message={doubt} />}
    </>
  );
}
