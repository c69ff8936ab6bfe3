import { useState } from 'react';

import { Button, Notice } from '../common';
import StarterSheet from '../Setup/StarterSheet';

/** Warns of vehicles that no checklist covers, and offers one for the first. */
export default function UncheckedNotice({ vehicles, onAdopt, busy }) {
  const [choosing, setChoosing] = useState(false);
  const [first, ...rest] = vehicles;
  const which = rest.length > 0 ? `${first.registration} and ${rest.length} more have` : `${first.registration} has`;
  return (
    <Notice tone="warning" title={`${which} no checklist`} message="A driver cannot do a pre-start without one.">
      <Button
        small
        kind="outline"
        label={`Choose one for ${first.registration}`}
        busy={busy}
        onPress={() => setChoosing(true)}
      />
      {choosing && <StarterSheet vehicle={first} onAdopt={onAdopt} onClose={() => setChoosing(false)} />}
    </Notice>
  );
}
