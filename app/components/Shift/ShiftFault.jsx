import useShiftFault from '../../hooks/useShiftFault';
import { SHIFT_FORM } from '../../redux/draftsSlice';
import { showToast } from '../../utils/toast';
import { Button } from '../common';
import FaultSheet from '../Fault/FaultSheet';
import UnsavedFault from '../Fault/UnsavedFault';

const announce = ({ saved }) => saved && showToast({ title: 'Fault saved' });

/** "Report a fault" and its sheet. With no `shift` it shows only a fault that an earlier shift left half typed. */
export default function ShiftFault({ shift }) {
  const { isOpen, isPutAside, registration, open, close } = useShiftFault();
  return (
    <>
      {isPutAside && <UnsavedFault about={registration} onFinish={() => open(shift)} />}
      {!isPutAside && shift && (
        <Button kind="outline" icon="warning-outline" label="Report a fault" onPress={() => open(shift)} />
      )}
      {isOpen && (
        <FaultSheet
          formKey={SHIFT_FORM}
          title={`Fault on ${registration}`}
          subtitle="Stop safely before you type."
          saveLabel="Report fault"
          onSaved={announce}
          onClose={close}
        />
      )}
    </>
  );
}
