import { groupDigits } from '@prestart/domain';

import { FormFailure, TextField } from '../common';
import { READING_INPUT } from './readingInput';

/** The field for a shift's end odometer, and why its form failed. */
export default function EndReading({ form, shift, autoFocus }) {
  return (
    <>
      <TextField
        {...READING_INPUT}
        autoFocus={autoFocus}
        form={form}
        name="end_odometer"
        label="End odometer"
        hint={`Start reading: ${groupDigits(shift.start_odometer)}`}
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
    </>
  );
}
