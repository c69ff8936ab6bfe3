import { useState } from 'react';

import Editor from '../components/Templates/Editor';
import { useAllTemplates } from '../hooks/setup/useSetupReads';
import { newestWording } from '../utils/checklistChanges';

/** Opens on the checklist `id` as its list showed it, draft first, or on a new one for `vehicle_type`. */
export default function TemplateEditor({ route }) {
  const { id, vehicle_type } = route.params ?? {};
  const versions = (useAllTemplates().data ?? []).filter((template) => template.id === id);
  // Held from the start, so that a reload in the background never replaces what is being edited.
  const [template, setTemplate] = useState(newestWording(versions) ?? { vehicle_type, items: [] });
  const [restarts, setRestarts] = useState(0);
  function restart(theirs) {
    setTemplate(theirs);
    setRestarts(restarts + 1);
  }
  return <Editor key={restarts} template={template} onRestart={restart} />;
}
