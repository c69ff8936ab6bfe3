import { useState } from 'react';

import { pickPhotos, PhotoProblem } from '../../services/device/photoPicker';
import useDraft from '../checklist/useDraft';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';

const NONE = [];
const NOT_KEPT = { message: 'The photo was not saved. Free up some storage, then try again.' };

/** A fault form's photos. `adding` names the source that is open, and `problem` is why the last one wasn't added. */
export default function useFaultPhotos(formKey) {
  const { faults } = useRuntime();
  const confirm = useConfirm();
  const photos = useDraft((ownDrafts) => ownDrafts.forms[formKey]?.photos ?? NONE);
  const [adding, setAdding] = useState(null);
  const [problem, setProblem] = useState(null);

  async function pick(source, limit) {
    try {
      return await pickPhotos({ source, limit });
    } catch (error) {
      if (!(error instanceof PhotoProblem)) throw error;
      setProblem(error);
      return error.uris;
    }
  }

  async function add(source) {
    setProblem(null);
    setAdding(source);
    await faults.addPhotos(formKey, (limit) => pick(source, limit)).catch(() => setProblem(NOT_KEPT));
    setAdding(null);
  }

  async function remove(name) {
    if (
      await confirm({ title: 'Remove this photo?', confirmLabel: 'Remove', cancelLabel: 'Keep it', destructive: true })
    ) {
      faults.removePhoto(formKey, name);
    }
  }

  return { photos, adding, problem, add, remove };
}
