import { STARTER_CHECKLISTS, templateFor, typeKey } from '@prestart/domain';
import { useState } from 'react';

import { useAllTemplates, useAllVehicles, useSetupState } from './useSetupReads';
import { RESOURCE } from '../../constants/resources';
import { createTemplate, publishTemplate } from '../../services/api/templates.service';
import { newId } from '../../services/device/ids';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRemoteAction from '../common/useRemoteAction';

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
export default function useTemplates() {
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

/** Gives `mayPublish(checklist)`, which asks first if drivers would get it in place of another. */
export function useReplaceQuestion() {
  const confirm = useConfirm();
  const templates = useAllTemplates().data ?? [];
  const vehicles = useAllVehicles().data ?? [];

  return async ({ id, name, vehicle_type }) => {
    const isOfType = (type) => typeKey(type) === typeKey(vehicle_type);
    const inUse = templateFor(templates, vehicle_type);
    if (!inUse || inUse.id === id) return true;
    const sameType = isOfType(inUse.vehicle_type);
    if (!sameType && !vehicles.some(({ archived, type }) => !archived && isOfType(type))) return true;

    const which = vehicle_type ? `vehicles of the type ${vehicle_type}` : 'vehicles whose type has no checklist';
    const undo = sameType ? `publish ${inUse.name} again` : `retire ${name}`;
    return confirm({
      title: `Replace ${inUse.name}?`,
      message: `A vehicle has one checklist. Drivers would get ${name} instead, for ${which}. To undo this, ${undo}.`,
      confirmLabel: 'Replace',
    });
  };
}

/** Adopts a starter checklist: copies it into the company and publishes it. */
export function useStarterChecklists() {
  const mayPublish = useReplaceQuestion();
  // An attempt keeps its id until it succeeds, so that trying again makes no second copy.
  const [clientIds] = useState(() => new Map());

  const adoption = useRemoteAction(
    async (api, starter) => {
      const attempt = `${starter.name} ${starter.vehicle_type}`;
      if (!clientIds.has(attempt)) clientIds.set(attempt, newId());
      const draft = await createTemplate(api, { ...starter, client_id: clientIds.get(attempt) });
      await publishTemplate(api, draft.id);
      clientIds.delete(attempt);
      showToast({ title: `${starter.name} published` });
    },
    { invalidates: [RESOURCE.templates], onError: showFailure },
  );

  async function adopt(starter) {
    if (await mayPublish(starter)) adoption.mutate(starter);
  }

  return { adopt, adopting: adoption.isPending ? adoption.variables : null };
}
