import { useState } from 'react';

import { useWhen } from '../../hooks/common/useCompanyTime';
import { counted } from '../../utils/counted';
import { AppText, Button, ChoiceSheet, Notice, Panel, ProgressBar, Row, StatusPill } from '../common';

/** A check that was left unfinished. It has a Resume button of its own when the screen's main action is another. */
export default function DraftCard({ draft, resume, discard, sendFaults, offersResume }) {
  const when = useWhen();
  const [isAsking, setAsking] = useState(false);
  const { title, started_at, progress, faultCount, unsavedOn } = draft;
  const faults = counted(faultCount, 'fault');
  const ways = [
    { value: 'send', label: `Send ${faults}`, subtitle: 'The rest of the check is discarded', icon: 'send' },
    { value: 'discard', label: 'Discard everything', icon: 'trash-outline', tone: 'error' },
  ];
  return (
    <Panel
      icon="clipboard-outline"
      tone="accent"
      title={title}
      subtitle={when(started_at)}
      action={<StatusPill kind="prestart" value="draft" />}
    >
      <ProgressBar label="Draft progress" percent={progress.percent} />
      {unsavedOn && <Notice tone="warning" icon="create" title={`The fault on ${unsavedOn} is not saved yet`} />}
      <Row wrap spread>
        <AppText color="soft">
          {progress.answered} of {progress.total} answered
        </AppText>
        <Button
          small
          kind="plain"
          tone="error"
          label="Discard draft"
          onPress={faultCount > 0 ? () => setAsking(true) : discard}
        />
      </Row>
      {faultCount > 0 && (
        <AppText variant="small" color="soft">
          It holds {faults} that the office has not been told of.
        </AppText>
      )}
      {offersResume && <Button kind="outline" label="Resume pre-start" onPress={resume} />}
      <ChoiceSheet
        open={isAsking}
        title="Send your faults first?"
        options={ways}
        onChoose={(way) => (way === 'send' ? sendFaults() : discard())}
        onClose={() => setAsking(false)}
      />
    </Panel>
  );
}
