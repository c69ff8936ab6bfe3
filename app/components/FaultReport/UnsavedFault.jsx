import { Button, Notice } from '../common';

/** Stands in for a fault that was half typed and put aside. `named` says what it is `about`. */
export default function UnsavedFault({ about, named, isEdit, onFinish }) {
  const words = isEdit
    ? { title: 'Changes not saved yet', message: 'The fault is saved as it was. Your changes are still here.' }
    : { title: 'Fault not saved yet', message: `${named ? `${about}. ` : ''}What you entered is still here.` };
  return (
    <Notice tone="warning" icon="create" {...words}>
      <Button kind="outline" label="Finish the fault" aria-label={`${about}: Finish the fault`} onPress={onFinish} />
    </Notice>
  );
}
