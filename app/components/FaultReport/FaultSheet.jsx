import { useDraftPhotos } from '../../hooks/checklist/useDraft';
import useFaultForm from '../../hooks/faults/useFaultForm';
import { Button, FormFailure, Sheet, Stack, TextField } from '../common';
import PhotoField from './PhotoField';
import SeverityChoice from './SeverityChoice';

function FaultFields({ formKey, saveLabel, onSaved }) {
  const { form, vehicle, lowest, isSaved, chooseSeverity, noteDescription, discard, remove } = useFaultForm(
    formKey,
    onSaved,
  );
  const photos = useDraftPhotos(formKey);
  const { severity, description } = form.values;
  const hasWork = Boolean(severity || description) || photos.photos.length > 0;
  return (
    <>
      <SeverityChoice
        vehicle={vehicle}
        value={severity}
        lowest={lowest}
        error={form.errorOf('severity')}
        onChange={chooseSeverity}
      />
      <TextField
        multiline
        form={form}
        name="description"
        label="Description"
        placeholder="What is wrong, and where?"
        onChangeText={noteDescription}
      />
      <PhotoField {...photos} />
      <FormFailure form={form} />
      <Stack gap="xs">
        <Button label={saveLabel} haptic="firm" disabled={photos.adding !== null} onPress={form.submit} />
        {isSaved && <Button small kind="plain" tone="error" label="Remove this fault" onPress={remove} />}
        {hasWork && !isSaved && <Button small kind="plain" tone="error" label="Discard" onPress={discard} />}
      </Stack>
    </>
  );
}

/** The one sheet for a fault, in a check or outside one. Children go above its fields. No swipe or stray tap closes it. */
export default function FaultSheet({ title, subtitle, repeatOf, onClose, children, ...fields }) {
  return (
    <Sheet guarded title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <FaultFields key={`${fields.formKey} ${repeatOf}`} {...fields} />
    </Sheet>
  );
}
