import { Button, Notice } from '../common';

/** Stands in for a fault that was half typed and put aside. */
export default function UnsavedFault({ about, onFinish }) {
  return (
    <Notice tone="warning" icon="create" title="Fault not saved yet" message="What you typed is still here.">
      <Button kind="outline" label="Finish the fault" aria-label={`${about}: Finish the fault`} onPress={onFinish} />
    </Notice>
  );
}
