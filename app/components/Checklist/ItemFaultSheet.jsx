import { SEVERITY_LABELS } from '@prestart/domain';
import { shallowEqual } from 'react-redux';

import useDraft from '../../hooks/checklist/useDraft';
import useRuntime from '../../hooks/common/useRuntime';
import FaultSheet from '../FaultReport/FaultSheet';

/** The sheet of whichever item's fault is open, also after the app was killed with it open. */
export default function ItemFaultSheet({ items, knownFaults, guide }) {
  const { faults } = useRuntime();
  const { item, known, isSaved, isUntouched } = useDraft(({ draft, forms, openForm }) => {
    const form = forms[openForm];
    const repeated = form && knownFaults?.find(({ id }) => id === form.repeat_of);
    return {
      item: openForm && items.find(({ id }) => id === openForm),
      known: repeated,
      isSaved: Boolean(draft?.answers[openForm]?.fault),
      isUntouched: Boolean(repeated) && form.description === repeated.description && !form.severity && !form.photos[0],
    };
  }, shallowEqual);
  if (!item) return null;

  return (
    <FaultSheet
      formKey={item.id}
      title={item.label}
      subtitle={known ? `Reported before as ${SEVERITY_LABELS[known.severity]}` : undefined}
      saveLabel="Save fault"
      isSaved={isSaved}
      onSaved={() => guide.moveOnFrom(item)}
      onClose={isUntouched ? () => faults.discard(item.id) : faults.setAside}
    />
  );
}
