import { formatReading } from '@prestart/domain';
import { useState } from 'react';

import MeterField from './MeterField';
import { useStartCorrection } from '../../hooks/shifts/useCorrection';
import { Button, Divider, FormFailure, TextField } from '../common';

function CorrectionForm({ shift, onDone }) {
  const form = useStartCorrection(shift, onDone);
  return (
    <>
      <Divider />
      <MeterField
        autoFocus
        form={form}
        name="start_odometer"
        meter={shift.meter}
        label="Right start reading"
        hint={`The record keeps ${formatReading(shift.start_odometer, shift.meter)} beside it.`}
      />
      <TextField form={form} name="reason" label="Reason" />
      <FormFailure form={form} />
      <Button kind="tinted" label="Save correction" busy={form.isSubmitting} onPress={form.submit} />
      <Button small kind="plain" label="Leave it as it is" onPress={onDone} />
    </>
  );
}

/** Lets a driver correct their shift's start reading. It opens in place, since it may be in a sheet. */
export default function StartCorrection({ shift, offered = true }) {
  const [isOpen, setOpen] = useState(false);
  if (isOpen) return <CorrectionForm shift={shift} onDone={() => setOpen(false)} />;
  if (!offered) return null;
  return (
    <Button small kind="plain" icon="create-outline" label="Correct the start reading" onPress={() => setOpen(true)} />
  );
}
