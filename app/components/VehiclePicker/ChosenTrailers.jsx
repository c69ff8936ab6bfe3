import { useState } from 'react';

import TrailerRow from './TrailerRow';
import TrailerSheet from './TrailerSheet';
import { Button, IconButton, Panel } from '../common';

/** The trailers for a check that is about to begin. Takes useOdometer's `trailers`. Nothing in a fleet that has none. */
export default function ChosenTrailers({ chosen, others, add, remove }) {
  const [isChoosing, setChoosing] = useState(false);
  if (chosen.length + others.length === 0) return null;
  const addButton = (
    <Button small kind="tinted" icon="add" label="Add" aria-label="Add trailer" onPress={() => setChoosing(true)} />
  );
  return (
    <>
      <Panel
        rows
        icon="truck-trailer"
        title="Trailers"
        subtitle={chosen.length === 0 && 'None'}
        action={others.length > 0 && addButton}
      >
        {chosen.map((choice) => (
          <TrailerRow
            key={choice.vehicle.id}
            {...choice}
            note={choice.blockReason && 'Left behind'}
            trailing={
              <IconButton icon="close" label={`Remove ${choice.vehicle.registration}`} onPress={() => remove(choice)} />
            }
          />
        ))}
      </Panel>
      {isChoosing && (
        <TrailerSheet title="Add a trailer" choices={others} onChoose={add} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
