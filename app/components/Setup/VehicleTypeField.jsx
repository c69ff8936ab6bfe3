import { typeKey } from '@prestart/domain';

import { useVehicleTypes } from '../../hooks/vehicles/useVehicleForm';
import { FilterRow, Stack, TextField } from '../common';

/** A vehicle type, typed freely or picked from those in use. */
export default function VehicleTypeField({
  form,
  name,
  onChange = (type) => form.setFieldValue(name, type),
  ...props
}) {
  const types = useVehicleTypes();
  return (
    <Stack gap="sm">
      <TextField optional form={form} name={name} autoCapitalize="words" onChangeText={onChange} {...props} />
      <FilterRow
        label="Common types"
        options={types.map((type) => ({ value: type, label: type }))}
        value={types.find((type) => typeKey(type) === typeKey(form.values[name]))}
        onChange={onChange}
      />
    </Stack>
  );
}
