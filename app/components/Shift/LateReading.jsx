import { meterName } from '@prestart/domain';
import { useState } from 'react';

import useLateReading from '../../hooks/shifts/useLateReading';
import { Button, Sheet } from '../common';
import EndReading from './EndReading';

function ReadingSheet({ shift, onClose }) {
  const { form, sheet } = useLateReading(shift, onClose);
  return (
    <Sheet
      title={`End reading for ${shift.registration}`}
      subtitle={`What the ${meterName(shift.meter).toLowerCase()} showed when you finished.`}
      {...sheet}
    >
      <EndReading form={form} shift={shift} />
      <Button label="Save reading" busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}

/** Asks the driver of a shift that was closed for them for its end reading. */
export default function LateReading({ shift }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="tinted" icon="speedometer-outline" label="Add end reading" onPress={() => setOpen(true)} />
      {isOpen && <ReadingSheet shift={shift} onClose={() => setOpen(false)} />}
    </>
  );
}
