import { ANSWER_LABELS } from '@prestart/domain';
import { useMemo } from 'react';

import { selectDesk } from '../redux/draftsSlice';
import { isHalfTyped } from '../services/offline/draftView';
import useConfirm from './useConfirm';
import useDraft from './useDraft';
import useRuntime from './useRuntime';

/**
 * One item's answer, and the ways to change it. Whatever would replace a fault asks first. The ways outlast an
 * answer, so that only the buttons that change are drawn again.
 */
export default function useChecklistItem(item, guide) {
  const { checklist, faults, store } = useRuntime();
  const confirm = useConfirm();
  const answer = useDraft(({ draft }) => draft?.answers[item.id]);
  const isPutAside = useDraft((desk) => desk.openForm !== item.id && isHalfTyped(desk, item.id));

  const actions = useMemo(() => {
    async function replaceWith(label, write) {
      const desk = selectDesk(store.getState());
      const agreed =
        !(desk.draft?.answers[item.id]?.fault || isHalfTyped(desk, item.id)) ||
        (await confirm({
          title: `Remove the fault on ${item.label}?`,
          message: 'Its description and photos will be deleted, and the office will not hear of it.',
          confirmLabel: `Change to ${label}`,
          cancelLabel: 'Keep the fault',
          destructive: true,
        }));
      // The check may have been filed behind the question, if the app was left with a Critical fault in it.
      if (!agreed || selectDesk(store.getState()).draft?.id !== desk.draft?.id) return;
      write();
      guide.moveOnFrom(item);
    }

    const openFault = () => faults.open(item.id);

    return {
      openFault,

      choose(value) {
        if (value === 'fail') openFault();
        else replaceWith(ANSWER_LABELS[value], () => checklist.answer(item.id, value));
      },

      stillThere({ id, description, severity }) {
        replaceWith('Still there', () => faults.save(item.id, { description, severity, repeat_of: id }));
      },

      worse({ id, description }) {
        faults.open(item.id, { description });
        faults.edit(item.id, { repeat_of: id });
      },
    };
  }, [checklist, faults, store, confirm, guide, item]);

  return { answer, isPutAside, ...actions };
}
