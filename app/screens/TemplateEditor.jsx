import { useState } from 'react';

import Editor from '../components/Templates/Editor';
import { useAllTemplates } from '../hooks/useSetupReads';

/** Opens on the checklist `id` as its list showed it, draft first, or on a new one for `vehicle_type`. */
export default function TemplateEditor({ route }) {
  const { id, vehicle_type } = route.params ?? {};
  const versions = (useAllTemplates().data ?? []).filter((template) => template.id === id);
  // Held from the start, so that a reload in the background never replaces what is being edited.
  const [template] = useState(
    versions.find(({ published }) => !published) ?? versions[0] ?? { vehicle_type, items: [] },
  );
  return <Editor template={template} />;
}
