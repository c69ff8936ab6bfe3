import { Button, FormFailure, Sheet, TextField } from '../common';

/** Asks for the one required note that goes with an act. `sheet` is from useNoteSheet; children go above the field. */
export default function NoteSheet({ sheet, title, subtitle, field, submitLabel, disabled, children }) {
  const { form } = sheet;
  return (
    <Sheet open={sheet.isOpen} title={title} subtitle={subtitle} onClose={sheet.close}>
      {children}
      <TextField multiline form={form} {...field} />
      {!disabled && <FormFailure form={form} />}
      <Button label={submitLabel} busy={form.isSubmitting} disabled={disabled} onPress={form.submit} />
    </Sheet>
  );
}
