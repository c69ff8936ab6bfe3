import { SEVERITY_LABELS } from '@prestart/domain';

import { useItemFaultSheet } from '../../hooks/checklist/useChecklistRun';
import FaultSheet from '../FaultReport/FaultSheet';

/** The sheet of whichever item's fault is open, also after the app was killed with it open. */
export default function ItemFaultSheet({ vehicles, isCombination, guide }) {
  const { formKey, item, repeatOf, close } = useItemFaultSheet();
  if (!item) return null;

  const faults = vehicles?.find(({ id }) => id === item.vehicle.id)?.faults ?? [];
  const knownFaults = faults.filter(({ item_key }) => item_key === item.key);
  const repeated = knownFaults.find(({ id }) => id === repeatOf);
  return (
    <FaultSheet
      formKey={formKey}
      title={isCombination ? `${item.vehicle.registration} · ${item.label}` : item.label}
      subtitle={repeated && `Reported before as ${SEVERITY_LABELS[repeated.severity]}`}
      saveLabel="Save fault"
      onSaved={() => guide.moveOnFrom(item, knownFaults)}
      onClose={close}
    />
  );
}
