import { groupDigits } from '@prestart/domain';

import { useOdometerDoubt } from '../../hooks/shifts/useOdometer';
import { Notice, TextField } from '../common';
import { READING_INPUT } from './readingInput';

/** The reading before a check, beside the vehicle's last one. One far from that gets a warning, which never blocks. */
export default function StartReading({ form, vehicle, autoFocus }) {
  const last = vehicle?.last_odometer;
  const doubt = useOdometerDoubt(form.values.odometer, last);
  return (
    <>
      <TextField
        {...READING_INPUT}
        autoFocus={autoFocus}
        form={form}
        name="odometer"
        label="Odometer"
        hint={last == null ? 'No reading has been recorded yet.' : `Last reading: ${groupDigits(last)}`}
        onSubmitEditing={form.submit}
      />
      {doubt && !form.errorOf('odometer') && <Notice tone="warning" title="Check the reading" message={doubt} />}
    </>
  );
}
