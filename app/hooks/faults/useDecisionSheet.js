import { changesSince, LIMITS } from '@prestart/domain';
import { useRef, useState } from 'react';

import { newId } from '../../services/device/ids';
import useLeaveGuard from '../common/useLeaveGuard';
import usePhotoPicking from '../common/usePhotoPicking';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';
import { useNoteSheet } from '../common/useSheetForm';

/** Photos for an admin's note or resolution, held for as long as its form is. `detach` leaves them to the upload. */
function usePickedPhotos() {
  const { photos: files } = useRuntime();
  const [photos, setPhotos] = useState([]);
  const picking = usePhotoPicking({
    async add(pick) {
      for (const uri of await pick(LIMITS.photosPerFault - photos.length)) {
        const name = await files.hold(uri);
        setPhotos((before) => [...before, name]);
      }
    },
    remove(name) {
      setPhotos((before) => before.filter((each) => each !== name));
      files.release(name);
    },
  });
  return { ...picking, photos, detach: () => setPhotos([]) };
}

/** The same id while the same values are sent again, so that a lost answer makes nothing twice and no edit is lost. */
function useAttemptId() {
  const last = useRef(null);
  return {
    of(values) {
      const text = JSON.stringify(values);
      if (last.current?.text !== text) last.current = { text, id: newId() };
      return last.current.id;
    },
    forget() {
      last.current = null;
    },
  };
}

/**
 * A sheet in which an admin notes or decides something about a fault. The page behind it keeps up with the server, but
 * the sheet hides it. So a decision names the revision at which the sheet was opened, until the admin has read the
 * `changes` since and called `acceptChanges`.
 * @param {{send: (body: object, photos: string[]) => Promise, decides?: boolean}} options
 */
export default function useDecisionSheet({ defect, send, decides = true, ...formOptions }) {
  const { member } = useSession();
  const [seen, setSeen] = useState(defect.revision);
  const attemptId = useAttemptId();
  const photos = usePickedPhotos();
  const isAlreadyResolved = decides && defect.status === 'resolved';

  const sheet = useNoteSheet({
    ...formOptions,
    needed: !isAlreadyResolved,
    async onSubmit(values) {
      await send({ ...values, client_id: attemptId.of(values), base_revision: seen }, photos.photos);
      attemptId.forget();
      photos.detach();
      sheet.form.resetForm();
    },
  });

  const { form } = sheet;
  useLeaveGuard(photos.photos.length > 0 && !form.dirty && !isAlreadyResolved);
  const isSettled = !form.isSubmitting;
  // Its own resolution, whose answer was lost, may be sent again to finish with its photos.
  const isOwn = defect.resolved_by === member.id && defect.resolution_note === form.values.resolution_note?.trim();
  function acceptChanges() {
    setSeen(defect.revision);
    form.setStatus(undefined);
  }
  return {
    ...sheet,
    photos,
    resolvedByOther: isSettled && isAlreadyResolved && !isOwn,
    changes: isSettled && decides && !isAlreadyResolved ? changesSince(defect.timeline, seen) : [],
    acceptChanges,
    open() {
      acceptChanges();
      sheet.open();
    },
  };
}
