import { typeKey } from '@prestart/domain';
import { useState } from 'react';

import { useAllTemplates } from './useSetupReads';
import { RESOURCE } from '../../constants/resources';
import { createTemplate, publishTemplate } from '../../services/api/templates.service';
import { newId } from '../../services/device/ids';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRemoteAction from '../common/useRemoteAction';

/** Adopts a starter checklist: copies it into the company and publishes it. */
export default function useStarters() {
  const confirm = useConfirm();
  const templates = useAllTemplates().data ?? [];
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
    const rival = templates.find((one) => one.published && typeKey(one.vehicle_type) === typeKey(starter.vehicle_type));
    const question = rival && {
      title: `Replace ${rival.name}?`,
      message: `Drivers get the newest checklist for a vehicle's type, which would be ${starter.name}.`,
      confirmLabel: 'Replace',
    };
    if (!question || (await confirm(question))) adoption.mutate(starter);
  }

  return { adopt, adopting: adoption.isPending ? adoption.variables : null };
}
