import { shallowEqual } from 'react-redux';

import { SHIFT_FORM } from '../../redux/draftsSlice';
import { isBlankForm } from '../../services/checklist/faultForms';
import useDraft from '../checklist/useDraft';
import useRuntime from '../common/useRuntime';
import { useLocalRecords } from '../records/useKnownRecord';

function pick({ forms, openForm }) {
  const form = forms[SHIFT_FORM];
  return { shiftId: form?.shift_id, isOpen: openForm === SHIFT_FORM, hasWork: Boolean(form) && !isBlankForm(form) };
}

/** The form for a fault found during a shift. A half-typed one outlasts its shift, and still names that `vehicle`. */
export default function useShiftFault() {
  const { faults } = useRuntime();
  const { shiftId, isOpen, hasWork } = useDraft(pick, shallowEqual);
  const { shifts } = useLocalRecords();
  return {
    isOpen,
    isPutAside: hasWork && !isOpen,
    registration: shifts.find(({ id }) => id === shiftId)?.registration,
    open: (shift) => faults.open(SHIFT_FORM, { shift_id: shift?.id }),
    close: faults.setAside,
    discard: () => faults.discard(SHIFT_FORM),
  };
}
