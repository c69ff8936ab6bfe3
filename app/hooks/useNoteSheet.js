import { useState } from 'react';

import useForm from './useForm';
import useLeaveGuard from './useLeaveGuard';

/** The state of a NoteSheet. What was typed outlasts the sheet. `needed` is false once the note has nothing to do. */
export default function useNoteSheet({ needed, onSubmit, ...formOptions }) {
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
