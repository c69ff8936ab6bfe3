import { Notice } from '../common';
import { RETURNS_TO_SERVICE } from './Standing';
import NoteSheet from '../RecordDetail/NoteSheet';

const NOTE = {
  name: 'resolution_note',
  label: 'Resolution note',
  hint: 'What was done. The reporter and the next driver see it.',
};

/** If another admin gets there first, it says who did and keeps what was typed. */
export default function ResolveSheet({ defect, sheet }) {
  const beaten = defect.status === 'resolved' && !sheet.form.isSubmitting;
  return (
    <NoteSheet sheet={sheet} title="Resolve this fault" field={NOTE} submitLabel="Mark resolved" disabled={beaten}>
      {beaten && (
        <Notice
          tone="warning"
          title={`${defect.resolved_by_name} has already resolved it`}
          message={defect.resolution_note}
        />
      )}
      {!beaten && defect.returns_to_service && <Notice icon="truck" message={RETURNS_TO_SERVICE} />}
    </NoteSheet>
  );
}
