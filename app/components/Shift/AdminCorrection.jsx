import { formatReading, isUnderWay } from '@prestart/domain';
import { useState } from 'react';

import MeterField from './MeterField';
import { useAdminCorrection } from '../../hooks/shifts/useCorrection';
import { Button, FormFailure, Sheet, TextField } from '../common';

function CorrectionSheet({ shift, onClose }) {
  const { form, sheet } = useAdminCorrection(shift, onClose);
  const field = (name, label) => (
    <MeterField
      optional={!isUnderWay(shift)}
      form={form}
      name={name}
      meter={shift.meter}
      label={label}
      hint={shift[name] === null ? 'None was given.' : `Now ${formatReading(shift[name], shift.meter)}`}
    />
  );
  return (
    <Sheet title="Correct a reading" subtitle="The record keeps the old reading, with your name and reason." {...sheet}>
      {field('start_odometer', 'Right start reading')}
      {!isUnderWay(shift) && field('end_odometer', 'Right end reading')}
      <TextField multiline form={form} name="reason" label="Reason" />
      <FormFailure form={form} />
      <Button label="Save correction" busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}

/** Lets an admin correct either reading of a shift. */
export default function AdminCorrection({ shift }) {
  const [isOpen, setOpen] = useState(false);
  if (shift.start_odometer === null) return null;
  return (
    <>
      <Button small kind="outline" icon="create-outline" label="Correct a reading" onPress={() => setOpen(true)} />
      {isOpen && <CorrectionSheet shift={shift} onClose={() => setOpen(false)} />}
    </>
  );
}
