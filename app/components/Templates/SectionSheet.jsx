import { templateItemSchema } from '@prestart/domain';

import useSheetForm from '../../hooks/common/useSheetForm';
import { Button, Sheet, TextField } from '../common';

const schema = templateItemSchema.pick(['section']);

/** Names a new section, or renames one. Two of one name would merge when saved, so that is refused. */
export default function SectionSheet({ section, sections, onSave, onClose }) {
  const { form, sheet } = useSheetForm({
    initialValues: { section: section?.name ?? '' },
    schema,
    onClose,
    onSubmit({ section: name }, { setFieldError }) {
      const taken = sections.some(
        (other) => other.id !== section?.id && other.name.toLowerCase() === name.toLowerCase(),
      );
      if (taken) return setFieldError('section', 'Another section has this name.');
      onSave(name);
      return onClose();
    },
  });
  return (
    <Sheet title={section ? 'Rename section' : 'New section'} {...sheet}>
      <TextField
        form={form}
        name="section"
        label="Section name"
        placeholder="In the cab"
        onSubmitEditing={form.submit}
      />
      <Button label="Done" onPress={form.submit} />
    </Sheet>
  );
}
