import { TextField } from '../common';

/** A mobile number that a member types, for themselves or for someone else. */
export default function MobileField({ form, ...props }) {
  return (
    <TextField
      form={form}
      name="phone"
      label="Phone number"
      hint="A mobile. For another country's, start with + and its code."
      inputMode="tel"
      autoComplete="off"
      {...props}
    />
  );
}
