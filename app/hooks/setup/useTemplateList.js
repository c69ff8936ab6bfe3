import { STARTER_CHECKLISTS, templateFor } from '@prestart/domain';

import { useAllTemplates } from './useSetupReads';
import useSetupState from './useSetupState';

/** What drivers get of a checklist: its `live` version, if it has one, and the checklist that it is `replacedBy`. */
export function publicationOf(templates, id) {
  const live = templates.find((template) => template.published && template.id === id);
  const inUse = live && templateFor(templates, live.vehicle_type);
  return { live, replacedBy: inUse && inUse.id !== id ? inUse : undefined };
}

/** Each checklist once, as its newest wording with what drivers get of it. */
function summaries(templates) {
  const newest = new Map();
  for (const template of templates)
    if (!template.published || !newest.has(template.id)) newest.set(template.id, template);

  return [...newest.values()]
    .map((template) => {
      const { live, replacedBy } = publicationOf(templates, template.id);
      return { ...template, liveVersion: live?.version, replaced: Boolean(replacedBy) };
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** The company's checklists, the starters that it has yet to adopt, and the vehicles that no checklist covers. */
export default function useTemplateList() {
  const query = useAllTemplates();
  const templates = query.data ?? [];
  const adopted = (starter) => templates.some(({ name, published }) => published && name === starter.name);
  return {
    query,
    checklists: summaries(templates),
    starters: STARTER_CHECKLISTS.filter((starter) => !adopted(starter)),
    unchecked: useSetupState()?.unchecked ?? [],
  };
}
