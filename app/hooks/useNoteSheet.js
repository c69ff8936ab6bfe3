import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import useForm from './useForm';
import useLeaveGuard from './useLeaveGuard';

/**
 * The state of a NoteSheet. What was typed outlasts the sheet, which steps aside when a tapped alert covers the
 * screen. `needed` turns false once the note has nothing left to do.
 */
export default function useNoteSheet({ needed, onSubmit, ...formOptions }) {
  const [opened, setOpened] = useState(false);
  const isFocused = useIsFocused();
  const form = useForm({
    ...formOptions,
    async onSubmit(values) {
      await onSubmit(values);
      setOpened(false);
    },
  });
  useLeaveGuard(form.dirty && needed);
  return { form, isOpen: opened && isFocused, open: () => setOpened(true), close: () => setOpened(false) };
}
