import { checklistChanges } from '../../utils/checklistChanges';
import { AppText, Button, Notice, Sheet, Stack } from '../common';

const MOST_CHANGES = 6;

function summary(changes) {
  const others = changes.length - MOST_CHANGES;
  return [...changes.slice(0, MOST_CHANGES), ...(others > 0 ? [`and ${others} more`] : [])].join('\n');
}

/** Shows an admin what was saved while they were editing, and asks whose wording is to stand. */
export default function ClashSheet({ base, theirs, intent, keepMine, close, onTakeTheirs }) {
  return (
    <Sheet title="Someone else changed this checklist" subtitle="Your changes are still here, unsaved." onClose={close}>
      <Notice
        icon="git-compare"
        title={theirs.published ? `They published version ${theirs.version}` : 'They saved a draft'}
        message={summary(checklistChanges(base, theirs))}
      />
      <AppText color="soft">To keep both, make their changes in yours before you save over theirs.</AppText>
      <Stack gap="sm">
        <Button label="Keep editing" onPress={close} />
        <Button
          kind="tinted"
          tone="error"
          label={intent === 'publish' ? 'Publish mine over theirs' : 'Save mine over theirs'}
          onPress={keepMine}
        />
        <Button kind="tinted" tone="error" label="Discard mine, open theirs" onPress={() => onTakeTheirs(theirs)} />
      </Stack>
    </Sheet>
  );
}
