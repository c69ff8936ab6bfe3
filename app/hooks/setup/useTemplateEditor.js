import { templateSchema } from '@prestart/domain';
import { useMemo, useState } from 'react';

import { RESOURCE } from '../../constants/resources';
import { retireTemplate } from '../../services/api/templates.service';
import { createTemplateWriter } from '../../services/api/templateWriter';
import { newId } from '../../services/device/ids';
import { itemsOf, outlineOf } from '../../utils/checklistOutline';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useLeaveGuard from '../common/useLeaveGuard';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';

// Each item is checked as it is edited, so typing the name never has to check hundreds of them.
const headingSchema = templateSchema.pick(['name', 'vehicle_type']);
const RELOADS = { invalidates: [RESOURCE.templates] };

const firstOutline = (template) =>
  template.items.length ? outlineOf(template.items) : [{ id: newId(), name: 'Walk-around', items: [] }];

/** Edits a checklist's newest wording, or a new one. Nothing is sent until it is saved or published. */
export default function useTemplateEditor(template) {
  const client_id = useClientId();
  const confirm = useConfirm();
  const [writer] = useState(() => createTemplateWriter(template, client_id));
  const [outline, setOutline] = useState(() => firstOutline(template));
  const items = useMemo(() => itemsOf(outline), [outline]);
  const wording = useMemo(() => JSON.stringify(items), [items]);
  const [savedWording, setSavedWording] = useState(wording);
  const [isDraft, setDraft] = useState(!template.published);
  const [intent, setIntent] = useState(null);
  const [clash, setClash] = useState(null);

  const saving = useRemoteAction(async (api, heading) => {
    try {
      await writer.save(api, { ...heading, items });
      setSavedWording(wording);
      setDraft(true);
      return intent === 'publish' ? await writer.publish(api) : null;
    } catch (failure) {
      if (failure.code === 'checklist_changed') {
        setSavedWording(null);
        setClash(await writer.findClash(api));
      }
      throw failure;
    }
  }, RELOADS);

  const form = useForm({
    initialValues: { name: template.name ?? '', vehicle_type: template.vehicle_type ?? '' },
    schema: headingSchema,
    async onSubmit(heading) {
      const published = await saving.mutateAsync(heading);
      finish(published ? `Version ${published.version} published` : 'Draft saved');
    },
  });

  const unsaved = form.dirty || wording !== savedWording;
  const leave = useLeaveGuard(unsaved);
  const retiring = useRemoteAction((api) => retireTemplate(api, template.id), RELOADS);

  function finish(title) {
    showToast({ title });
    leave();
  }

  function send(next) {
    setIntent(next);
    form.submit();
  }

  async function retire() {
    const agreed = await confirm({
      title: `Retire ${template.name}?`,
      message: 'Drivers stop getting it, and it cannot be brought back. Past records keep their items.',
      confirmLabel: 'Retire',
      destructive: true,
    });
    if (agreed) retiring.mutate(undefined, { onSuccess: () => finish('Checklist retired'), onError: showFailure });
  }

  return {
    form,
    outline,
    setOutline,
    unsaved,
    canPublish: unsaved || isDraft,
    sending: form.isSubmitting ? intent : null,
    saveDraft: () => send('draft'),
    publish: () => send('publish'),
    retire,
    /** Set when someone else saved first, until the admin chooses what to do. */
    clash: clash && {
      ...clash,
      intent,
      close: () => setClash(null),
      keepMine() {
        writer.overrule(clash.theirs);
        setClash(null);
        form.submit();
      },
    },
  };
}
