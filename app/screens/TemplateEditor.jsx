import { hasUnknownKind } from '@prestart/domain';
import { useState } from 'react';

import { NothingHere, Page } from '../components/common';
import LoadedOnce from '../components/Setup/LoadedOnce';
import Editor from '../components/Templates/Editor';
import { useAllTemplates } from '../hooks/setup/useSetupReads';
import { newestWording } from '../utils/checklistChanges';

const MISSING = { title: 'Checklist not found', message: 'It may have been retired. Go back to see those in use.' };
const TOO_NEW = {
  icon: 'cloud-download-outline',
  tone: 'warning',
  title: 'Update the app to edit this checklist',
  message: 'It has a kind of item that this version doesn’t know.',
};

/** Opens on the checklist `id`, draft first, or on a new one for `vehicle_type`. */
export default function TemplateEditor({ route }) {
  const { id, vehicle_type } = route.params ?? {};
  const query = useAllTemplates();
  const template = id ? newestWording((query.data ?? []).filter((one) => one.id === id)) : { vehicle_type, items: [] };
  const [restart, setRestart] = useState({ count: 0 });
  const restartOn = (theirs) => setRestart({ count: restart.count + 1, theirs });
  if (template && hasUnknownKind(template)) {
    return (
      <Page centered>
        <NothingHere {...TOO_NEW} />
      </Page>
    );
  }
  return (
    <LoadedOnce query={query} record={template} missing={MISSING}>
      {(opened) => <Editor key={restart.count} template={restart.theirs ?? opened} onRestart={restartOn} />}
    </LoadedOnce>
  );
}
