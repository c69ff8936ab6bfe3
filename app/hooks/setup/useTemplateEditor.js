import { templateSchema } from '@prestart/domain';
import { useEffect, useMemo, useState } from 'react';

import { useAllTemplates } from './useSetupReads';
import { publicationOf, useReplaceQuestion } from './useTemplates';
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
  const mayPublish = useReplaceQuestion();
  const templates = useAllTemplates().data ?? [];
  const { live, replacedBy } = publicationOf(templates, template.id);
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
      if (intent === 'publish' && !(await mayPublish({ ...heading, id: template.id ?? client_id }))) return;
      const published = await saving.mutateAsync(heading);
      finish(published ? `Version ${published.version} published` : 'Draft saved');
    },
  });

  // A failure is about the wording that was sent.
  const { setStatus, values } = form;
  useEffect(() => setStatus(undefined), [setStatus, values, wording]);

  const unsaved = form.dirty || wording !== savedWording;
  const leave = useLeaveGuard(unsaved);
  const removal = useRemoteAction((api, remove) => remove(api), { ...RELOADS, onError: showFailure });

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
    if (!agreed) return;
    removal.mutate((api) => retireTemplate(api, template.id), { onSuccess: () => finish('Checklist retired') });
  }

  async function discardDraft() {
    const agreed = await confirm({
      title: 'Discard this draft?',
      message: `The checklist goes back to version ${live.version}, as it was published.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (agreed) removal.mutate(writer.discard, { onSuccess: () => finish('Draft discarded') });
  }

  return {
    form,
    outline,
    setOutline,
    unsaved,
    replacedBy,
    retired: Boolean(template.id) && !templates.some(({ id }) => id === template.id),
    canPublish: unsaved || isDraft || Boolean(replacedBy),
    sending: form.isSubmitting ? intent : null,
    saveDraft: () => send('draft'),
    publish: () => send('publish'),
    retire,
    discardDraft: isDraft && live ? discardDraft : null,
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
