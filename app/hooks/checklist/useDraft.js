import { useSelector } from 'react-redux';

import { selectDrafts } from '../../redux/draftsSlice';
import usePhotoPicking from '../common/usePhotoPicking';
import useRuntime from '../common/useRuntime';

/**
 * Part of the member's `{draft, forms, openForm}` (see redux/draftsSlice.js). Pick the least that a component needs,
 * so that a tap draws only its own row.
 */
export default function useDraft(pick = (drafts) => drafts.draft, isEqual = undefined) {
  return useSelector((state) => pick(selectDrafts(state)), isEqual);
}

const NONE = [];

/** The photos of a fault form, by its key, or of an answer, by `{answer_id}`, for a PhotoField. */
export function useDraftPhotos(place) {
  const { faults } = useRuntime();
  const photos = useDraft(
    ({ draft, forms }) => (place.answer_id ? draft?.inputs[place.answer_id] : forms[place])?.photos ?? NONE,
  );
  const picking = usePhotoPicking({
    add: (pick) => faults.addPhotos(place, pick),
    remove: (name) => faults.removePhoto(place, name),
  });
  return { ...picking, photos };
}
