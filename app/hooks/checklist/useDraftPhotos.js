import { useState } from 'react';

import useDraft from './useDraft';
import { pickPhotos, PhotoProblem } from '../../services/device/photoPicker';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';

const NONE = [];
const NOT_KEPT = { message: 'The photo was not saved. Free up some storage, then try again.' };

/**
 * The photos of a fault form, by its key, or of an answer, by `{answer_id}`. `adding` names the source that is open,
 * and `problem` is why the last one wasn't added.
 */
export default function useDraftPhotos(place) {
  const { faults } = useRuntime();
  const confirm = useConfirm();
  const photos = useDraft(
    ({ draft, forms }) => (place.answer_id ? draft?.inputs[place.answer_id] : forms[place])?.photos ?? NONE,
  );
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
    await faults.addPhotos(place, (limit) => pick(source, limit)).catch(() => setProblem(NOT_KEPT));
    setAdding(null);
  }

  async function remove(name) {
    if (
      await confirm({ title: 'Remove this photo?', confirmLabel: 'Remove', cancelLabel: 'Keep it', destructive: true })
    ) {
      faults.removePhoto(place, name);
    }
  }

  return { photos, adding, problem, add, remove };
}
