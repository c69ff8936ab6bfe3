import { formatReading, meterName, odometerWarning, readOdometer } from '@prestart/domain';

import MeterField from './MeterField';
import StartCorrection from './StartCorrection';
import { FormFailure } from '../common';

/** The field for a shift's end reading. One that is refused, or far off, may mean that the start reading was wrong. */
export default function EndReading({ form, shift, autoFocus }) {
  const { start_odometer: start, meter } = shift;
  const reading = readOdometer(form.values.end_odometer, meter);
  const startLooksWrong = form.submitCount > 0 && Boolean(odometerWarning(reading, start, meter));
  return (
    <>
      <MeterField
        autoFocus={autoFocus}
        form={form}
        name="end_odometer"
        meter={meter}
        label={meterName(meter, 'End')}
        hint={`Start reading: ${formatReading(start, meter)}`}
      />
      <StartCorrection shift={shift} offered={startLooksWrong} />
      <FormFailure form={form} />
    </>
  );
}
