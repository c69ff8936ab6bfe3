import { useState } from 'react';

import useReplaceQuestion from './useReplaceQuestion';
import { RESOURCE } from '../../constants/resources';
import { createTemplate, publishTemplate } from '../../services/api/templates.service';
import { newId } from '../../services/device/ids';
import { showFailure, showToast } from '../../utils/toast';
import useRemoteAction from '../common/useRemoteAction';

/** Adopts a starter checklist: copies it into the company and publishes it. */
export default function useStarterChecklists() {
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
