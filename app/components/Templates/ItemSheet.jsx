import { templateItemSchema } from '@prestart/domain';
import { useState } from 'react';

import useSheetForm from '../../hooks/common/useSheetForm';
import { showToast } from '../../utils/toast';
import { AppText, Button, FilterRow, Panel, Sheet, Stack, SwitchRow, TextField } from '../common';

const schema = templateItemSchema.omit(['key', 'section']);
const NEW_ITEM = { label: '', hint: '', required: true, allow_na: false };

/** Edits an item, or with none adds as many as are typed. */
export default function ItemSheet({ item, sectionId, sections, onSave, onRemove, onClose }) {
  const [another, setAnother] = useState(false);
  const { label, hint, required, allow_na } = item ?? NEW_ITEM;
  const { form, sheet } = useSheetForm({
    initialValues: { label, hint: hint ?? '', required, allow_na, sectionId },
    schema,
    onClose,
    onSubmit({ sectionId: to, ...values }, { resetForm }) {
      onSave(to, values);
      if (!another) return onClose();
      resetForm({ values: { ...NEW_ITEM, sectionId: to } });
      return showToast({ title: `${values.label} added` });
    },
  });

  const submit = (stayOpen) => () => {
    setAnother(stayOpen);
    if (stayOpen || form.dirty) form.submit();
    else onClose();
  };
  const bound = (name) => ({ value: form.values[name], onChange: (value) => form.setFieldValue(name, value) });

  return (
    <Sheet title={item ? 'Edit item' : 'New item'} {...sheet}>
      <TextField form={form} name="label" label="Item" placeholder="Tyres" onSubmitEditing={submit(false)} />
      <TextField optional form={form} name="hint" label="What to look for" placeholder="No cuts or bulges" multiline />
      <Panel rows>
        <SwitchRow title="Required" subtitle="Must be answered to submit" {...bound('required')} />
        <SwitchRow title="Allow N/A" subtitle="For a part that some vehicles lack" {...bound('allow_na')} />
      </Panel>
      {item && sections.length > 1 && (
        <Stack gap="sm">
          <AppText variant="label" color="soft">
            Section
          </AppText>
          <FilterRow
            wrap
            label="Section"
            options={sections.map(({ id, name }) => ({ value: id, label: name }))}
            {...bound('sectionId')}
          />
        </Stack>
      )}
      <Stack gap="sm">
        <Button label="Done" onPress={submit(false)} />
        {item ? (
          <Button small kind="plain" tone="error" label="Remove item" onPress={onRemove} />
        ) : (
          <Button small kind="plain" label="Add another" onPress={submit(true)} />
        )}
      </Stack>
    </Sheet>
  );
}
