import { useState } from 'react';

import useConfirm from './useConfirm';
import useForm from './useForm';
import useLeaveGuard, { DISCARD_QUESTION } from './useLeaveGuard';

/** `useForm` for a sheet. Spread `sheet` on the Sheet, which then asks before it drops what was typed. */
export default function useSheetForm({ onClose, ...options }) {
  const form = useForm(options);
  const confirm = useConfirm();
  const close = async () => {
    if (!form.dirty || (await confirm(DISCARD_QUESTION))) onClose();
  };
  return { form, sheet: { guarded: form.dirty, onClose: close } };
}

/** The state of a NoteSheet. What was typed outlasts the sheet. `needed` is false once the note has nothing to do. */
export function useNoteSheet({ needed, onSubmit, ...formOptions }) {
  const [opened, setOpened] = useState(false);
  const form = useForm({
    ...formOptions,
    async onSubmit(values) {
      await onSubmit(values);
      setOpened(false);
    },
  });
  useLeaveGuard(form.dirty && needed);
  return { form, isOpen: opened, open: () => setOpened(true), close: () => setOpened(false) };
}
