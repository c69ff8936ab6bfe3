import { ANSWER_LABELS } from '@prestart/domain';
import { useMemo } from 'react';

import useDraft from './useDraft';
import { selectDrafts } from '../../redux/draftsSlice';
import { isHalfTyped } from '../../services/checklist/draftView';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';

/**
 * One item's answer, and the ways to change it. Whatever would replace a fault asks first. The ways outlast an
 * answer, so that only the buttons that change are drawn again.
 */
export default function useChecklistItem(item, guide) {
  const { checklist, faults, store } = useRuntime();
  const confirm = useConfirm();
  const answer = useDraft(({ draft }) => draft?.answers[item.id]);
  const isPutAside = useDraft((ownDrafts) => ownDrafts.openForm !== item.id && isHalfTyped(ownDrafts, item.id));

  const actions = useMemo(() => {
    async function replaceWith(label, write) {
      const ownDrafts = selectDrafts(store.getState());
      const agreed =
        !(ownDrafts.draft?.answers[item.id]?.fault || isHalfTyped(ownDrafts, item.id)) ||
        (await confirm({
          title: `Remove the fault on ${item.label}?`,
          message: 'Its description and photos will be deleted, and the office will not hear of it.',
          confirmLabel: `Change to ${label}`,
          cancelLabel: 'Keep the fault',
          destructive: true,
        }));
      // The check may have been filed behind the question, if the app was left with a Critical fault in it.
      if (!agreed || selectDrafts(store.getState()).draft?.id !== ownDrafts.draft?.id) return;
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
