import useFaultForm from '../../hooks/faults/useFaultForm';
import useFaultPhotos from '../../hooks/faults/useFaultPhotos';
import { Button, FormFailure, Sheet, Stack, TextField } from '../common';
import FaultPhotos from './FaultPhotos';
import SeverityChoice from './SeverityChoice';

function FaultFields({ formKey, saveLabel, isSaved, onSaved }) {
  const { form, chooseSeverity, noteDescription, discard } = useFaultForm(formKey, onSaved);
  const photos = useFaultPhotos(formKey);
  const hasWork = Boolean(form.values.description) || photos.photos.length > 0;
  return (
    <>
      <SeverityChoice value={form.values.severity} error={form.errorOf('severity')} onChange={chooseSeverity} />
      <TextField
        multiline
        form={form}
        name="description"
        label="Description"
        placeholder="What is wrong, and where?"
        onChangeText={noteDescription}
      />
      <FaultPhotos {...photos} />
      <FormFailure form={form} />
      <Stack gap="xs">
        <Button label={saveLabel} haptic="firm" disabled={photos.adding !== null} onPress={form.submit} />
        {hasWork && !isSaved && <Button small kind="plain" tone="error" label="Discard" onPress={discard} />}
      </Stack>
    </>
  );
}

/** The one sheet for a fault, on a checklist item or during a shift. No swipe or stray tap closes it. */
export default function FaultSheet({ title, subtitle, onClose, ...fields }) {
  return (
    <Sheet guarded title={title} subtitle={subtitle} onClose={onClose}>
      <FaultFields key={fields.formKey} {...fields} />
    </Sheet>
  );
}
