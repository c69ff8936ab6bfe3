import { useState } from 'react';

import useConfirm from './useConfirm';
import { pickPhotos, PhotoProblem } from '../../services/device/photoPicker';

const NOT_KEPT = { message: 'The photo was not saved. Free up some storage, then try again.' };
const REMOVE_QUESTION = {
  title: 'Remove this photo?',
  confirmLabel: 'Remove',
  cancelLabel: 'Keep it',
  destructive: true,
};

/**
 * What a PhotoField needs but its photos. `adding` names the source that is open, and `problem` is why the last photo
 * wasn't added.
 * @param {{add: (pick: (limit: number) => Promise<string[]>) => Promise, remove: (name: string) => void}} owner
 */
export default function usePhotoPicking(owner) {
  const confirm = useConfirm();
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
    await owner.add((limit) => pick(source, limit)).catch(() => setProblem(NOT_KEPT));
    setAdding(null);
  }

  async function remove(name) {
    if (await confirm(REMOVE_QUESTION)) owner.remove(name);
  }

  return { adding, problem, add, remove };
}
