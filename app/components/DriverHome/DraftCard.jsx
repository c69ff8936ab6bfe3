import { useWhen } from '../../hooks/common/useCompanyTime';
import { halfTypedItem, progressOf } from '../../services/checklist/draftView';
import { AppText, Button, Notice, Panel, ProgressBar, Row, StatusPill } from '../common';

/** A check that was left unfinished. It has a Resume button of its own when the screen's main action is another. */
export default function DraftCard({ ownDrafts, draft, resume, discard, offersResume }) {
  const when = useWhen();
  const { answered, total, percent } = progressOf(draft);
  const unsaved = halfTypedItem(ownDrafts);
  return (
    <Panel
      icon="clipboard-outline"
      tone="accent"
      title={draft.vehicle.registration}
      subtitle={when(draft.started_at)}
      action={<StatusPill kind="prestart" value="draft" />}
    >
      <ProgressBar label="Draft progress" percent={percent} />
      {unsaved && <Notice tone="warning" icon="create" title={`The fault on ${unsaved.label} is not saved yet`} />}
      <Row wrap spread>
        <AppText color="soft">
          {answered} of {total} answered
        </AppText>
        <Button small kind="plain" tone="error" label="Discard draft" onPress={discard} />
      </Row>
      {offersResume && <Button kind="outline" label="Resume pre-start" onPress={resume} />}
    </Panel>
  );
}
