import { WORDS } from '@prestart/domain';

import useConnection from '../../hooks/common/useConnection';
import useShiftFault from '../../hooks/faults/useShiftFault';
import { SHIFT_FORM } from '../../redux/draftsSlice';
import { showToast } from '../../utils/toast';
import { Button } from '../common';
import FaultSheet from '../FaultReport/FaultSheet';
import UnsavedFault from '../FaultReport/UnsavedFault';

const ONLINE = { title: 'Fault saved', message: 'Sending it to the office.' };
const NOT_SAVED = { tone: 'error', title: 'Your fault is not saved', message: 'Keep the app open until it is sent.' };
const OFFLINE = { tone: 'warning', title: WORDS.officeNotTold };

/** "Report a fault" and its sheet. With no `shift` it shows only a fault that an earlier shift left half typed. */
export default function ShiftFault({ shift }) {
  const { isOpen, isPutAside, registration, open, close } = useShiftFault();
  const { offline } = useConnection();
  const savedToast = offline ? OFFLINE : ONLINE;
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
          onSaved={({ saved }) => showToast(saved ? savedToast : NOT_SAVED)}
          onClose={close}
        />
      )}
    </>
  );
}
