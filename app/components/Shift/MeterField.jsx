import { formatReading, hasTenths, meterUnit, readOdometer } from '@prestart/domain';

import { AppText, Notice, TextField } from '../common';

/** A TextField for a reading of a `meter`: large digits and a number pad. It says when it drops an hour's tenths. */
export default function MeterField({ form, name, meter, ...props }) {
  const typed = form.values[name];
  const whole = hasTenths(typed, meter) ? readOdometer(typed, meter) : NaN;
  return (
    <>
      <TextField
        large
        icon="speedometer-outline"
        inputMode={meter === 'hours' ? 'decimal' : 'numeric'}
        trailing={meterUnit(meter) && <AppText color="soft">{meterUnit(meter)}</AppText>}
        autoComplete="off"
        onSubmitEditing={form.submit}
        form={form}
        name={name}
        {...props}
      />
      {whole >= 0 && <Notice tone="info" message={`Recorded as ${formatReading(whole, meter)}: tenths are dropped.`} />}
    </>
  );
}
