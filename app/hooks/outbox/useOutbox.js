import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import useUnsentWork from './useUnsentWork';
import { withDependants } from '../../services/outbox/queueOrder';
import { counted } from '../../utils/counted';
import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';

const KINDS = {
  prestart: { noun: 'Pre-start', icon: 'clipboard-outline' },
  shift_start: { noun: 'Shift start', icon: 'play-outline' },
  shift_end: { noun: 'Shift end', icon: 'flag-outline' },
  shift_correction: { noun: 'Corrected reading', icon: 'create-outline' },
  trailer_attach: { noun: 'Trailer attached', icon: 'link-outline' },
  trailer_detach: { noun: 'Trailer dropped', icon: 'unlink-outline' },
  fault: { noun: 'Fault', icon: 'construct-outline' },
  photo: { noun: 'Photo', icon: 'image-outline' },
  points: { noun: 'Route', icon: 'navigate-outline' },
};

/** The queue as rows, those that need attention first. `retry()` with no row sends everything now. */
export default function useOutbox() {
  const { outbox, store, session, connection } = useRuntime();
  const confirm = useConfirm();
  const { items } = useUnsentWork();
  const shifts = useSelector((state) => state.localRecords.shifts);
  const [isSending, setSending] = useState(false);

  const rows = useMemo(() => {
    const rowOf = (item) => {
      const { noun, icon } = KINDS[item.kind];
      const registration = item.vehicle?.registration ?? shifts[item.subject]?.registration;
      return { ...item, icon, title: [noun, registration].filter(Boolean).join(' · ') };
    };
    return items.map(rowOf).sort((a, b) => Boolean(b.problem) - Boolean(a.problem));
  }, [items, shifts]);

  async function retry(row) {
    setSending(true);
    await outbox.retry(row?.id);
    setSending(false);
    if (connection.isReachable(session.server())) return;
    showToast({ tone: 'warning', title: 'Still no signal', message: 'Keep the app open, and it sends when there is.' });
  }

  async function discard(row) {
    const others = withDependants(store.getState().outbox, row.id).length - 1;
    const alsoLost = others > 0 ? `, nor the ${counted(others, 'item')} waiting on it` : '';
    const agreed = await confirm({
      title: `Discard ${row.title}?`,
      message: `The office will never get it${alsoLost}. If it holds a fault, tell an admin first.`,
      confirmLabel: 'Discard for good',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) await outbox.discard(row.id);
  }

  return { rows, isSending, retry, discard };
}
