import useDraft from './useDraft';
import usePhotoPicking from '../common/usePhotoPicking';
import useRuntime from '../common/useRuntime';

const NONE = [];

/** The photos of a fault form, by its key, or of an answer, by `{answer_id}`, for a PhotoField. */
export default function useDraftPhotos(place) {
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
