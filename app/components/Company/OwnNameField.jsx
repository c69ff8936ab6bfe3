import { TextField } from '../common';

export default function OwnNameField({ form, ...props }) {
  return (
    <TextField
      form={form}
      name="display_name"
      label="Your name"
      hint="Shown on your records and in alerts."
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}
