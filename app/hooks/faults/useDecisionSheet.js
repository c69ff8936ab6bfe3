import { changesSince } from '@prestart/domain';
import { useRef, useState } from 'react';

import usePickedPhotos from './usePickedPhotos';
import { newId } from '../../services/device/ids';
import useLeaveGuard from '../common/useLeaveGuard';
import useSession from '../common/useSession';
import { useNoteSheet } from '../common/useSheetForm';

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
  const isMoot = decides && defect.status === 'resolved';

  const sheet = useNoteSheet({
    ...formOptions,
    needed: !isMoot,
    async onSubmit(values) {
      await send({ ...values, client_id: attemptId.of(values), base_revision: seen }, photos.photos);
      attemptId.forget();
      photos.handOver();
      sheet.form.resetForm();
    },
  });

  const { form } = sheet;
  useLeaveGuard(photos.photos.length > 0 && !form.dirty && !isMoot);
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
    beaten: isSettled && isMoot && !isOwn,
    changes: isSettled && decides && !isMoot ? changesSince(defect.timeline, seen) : [],
    acceptChanges,
    open() {
      acceptChanges();
      sheet.open();
    },
  };
}
