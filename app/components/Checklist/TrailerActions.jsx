import { useState } from 'react';

import { useLeftBehind, useTrailerChange } from '../../hooks/checklist/useRunUnits';
import { Button, Notice, Row } from '../common';
import TrailerSheet from '../VehiclePicker/TrailerSheet';

/** Picks a trailer for the run, in place of `unit` if there is one. */
function TakeTrailer({ unit, ...button }) {
  const { choices, take } = useTrailerChange(unit);
  const [isChoosing, setChoosing] = useState(false);
  if (choices.length === 0) return null;
  return (
    <>
      <Button kind="outline" icon="swap-horizontal" {...button} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <TrailerSheet
          title="Which trailer instead?"
          choices={choices}
          onChoose={take}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** The two ways on without one of a run's trailers. The other units' answers stay. */
export default function TrailerActions({ unit, small }) {
  const { leave } = useTrailerChange(unit);
  const shared = { small, style: { flexGrow: 1 } };
  return (
    <Row wrap>
      <Button {...shared} kind={small ? 'outline' : 'filled'} label="Leave behind" haptic="warning" onPress={leave} />
      <TakeTrailer {...shared} unit={unit} label="Swap" aria-label="Swap trailer" />
    </Row>
  );
}

/** Says which trailers are unfit, and so not in the run. */
export function LeftBehindNotice({ hasRoom }) {
  const registrations = useLeftBehind();
  if (!registrations?.length) return null;
  return (
    <Notice
      tone="error"
      icon="hand-left"
      title={`Do not tow ${registrations.join(' or ')}`}
      message="Unfit, and not part of this check."
    >
      {hasRoom && <TakeTrailer small label="Take another trailer" />}
    </Notice>
  );
}
