import { asTyped, ITEM_KINDS, itemFields, kindOf, SEVERITIES, templateItemSchema } from '@prestart/domain';
import { useState } from 'react';
import { Platform } from 'react-native';

import { statusOptions } from '../../constants/statuses';
import useSheetForm from '../../hooks/common/useSheetForm';
import { showToast } from '../../utils/toast';
import { AppText, Button, FilterRow, Panel, Segments, Sheet, Stack, SwitchRow, TextField } from '../common';

const KINDS = Object.entries(ITEM_KINDS).map(([value, { label }]) => ({ value, label }));
const LOWEST_SEVERITIES = [{ value: null, label: 'Any' }, ...statusOptions('severity', SEVERITIES.slice(1))];
const SEVERITY_HINTS = { major: 'A Fail can’t be filed as Minor.', critical: 'Any Fail makes the vehicle unfit.' };

/** With a minus sign, which an iPhone's decimal pad lacks. */
const NUMBER_KEYS = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' });

// What was typed for another kind stays in the form, in case the admin switches back, but is neither checked nor saved.
const schema = templateItemSchema.omit(['section']).transform((values) => ({ ...values, ...itemFields(values) }));

function formValues(item, sectionId) {
  const typed = Object.entries(itemFields(item)).map(([name, value]) => [
    name,
    typeof value === 'number' ? asTyped(value) : value,
  ]);
  return { ...Object.fromEntries(typed), sectionId };
}

function Choice({ label, hint, ...choice }) {
  return (
    <Stack gap="sm">
      <AppText variant="label" color="soft">
        {label}
      </AppText>
      <FilterRow wrap label={label} {...choice} />
      {Boolean(hint) && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}

function KindFields({ form }) {
  return Object.entries(kindOf(form.values).fields).map(([name, field]) => (
    <TextField
      optional
      key={name}
      form={form}
      name={name}
      label={field.meta().label}
      placeholder={field.meta().example}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType={field.type === 'number' ? NUMBER_KEYS : 'default'}
    />
  ));
}

/** Edits an item, or with none adds as many as are typed. */
export default function ItemSheet({ item, sectionId, sections, onSave, onRemove, onClose }) {
  const [another, setAnother] = useState(false);
  const { form, sheet } = useSheetForm({
    initialValues: formValues(item ?? {}, sectionId),
    schema,
    onClose,
    onSubmit({ sectionId: to, ...values }, { resetForm }) {
      onSave(to, values);
      if (!another) return onClose();
      resetForm({ values: formValues({}, to) });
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
      <Segments label="Kind of answer" options={KINDS} {...bound('kind')} />
      <KindFields form={form} />
      <Panel rows>
        <SwitchRow title="Required" subtitle="Must be answered to submit" {...bound('required')} />
        <SwitchRow title="Allow N/A" subtitle="For a part that some vehicles lack" {...bound('allow_na')} />
        <SwitchRow title="Photo required" subtitle="Even on a Pass" {...bound('photo_required')} />
      </Panel>
      <Choice
        label="Lowest severity"
        hint={SEVERITY_HINTS[form.values.min_severity]}
        options={LOWEST_SEVERITIES}
        {...bound('min_severity')}
      />
      {item && sections.length > 1 && (
        <Choice
          label="Section"
          options={sections.map(({ id, name }) => ({ value: id, label: name }))}
          {...bound('sectionId')}
        />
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
