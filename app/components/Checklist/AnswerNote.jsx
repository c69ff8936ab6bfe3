import { LIMITS } from '@prestart/domain';
import { useState } from 'react';

import { useDraftPhotos } from '../../hooks/checklist/useDraft';
import { Button, Sheet, TextBox } from '../common';
import PhotoField from '../FaultReport/PhotoField';

/** An answer's own photos. */
export function AnswerPhotos({ item, label, onAdded }) {
  const photos = useDraftPhotos({ answer_id: item.id });
  const add = (source) => photos.add(source).then(onAdded);
  return <PhotoField {...photos} about={onAdded && item.label} label={label} add={add} />;
}

function NoteFields({ item, note = '', onChange, onClose }) {
  const [text, setText] = useState(note);
  return (
    <>
      <TextBox
        multiline
        label="Note"
        hint="It goes on the record, and alerts nobody. For something wrong, use Fail."
        maxLength={LIMITS.note}
        value={text}
        onChangeText={(next) => {
          setText(next);
          onChange({ note: next });
        }}
      />
      {!item.photo_required && <AnswerPhotos item={item} />}
      <Button label="Done" onPress={onClose} />
    </>
  );
}

/** A note and photos on any answer. They are saved as they are added, so closing loses nothing. */
export function NoteSheet(props) {
  return (
    <Sheet title={props.item.label} onClose={props.onClose}>
      <NoteFields {...props} />
    </Sheet>
  );
}
