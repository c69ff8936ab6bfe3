import { ANSWER_LABELS } from '@prestart/domain';

import { isHalfTyped } from '../services/offline/draftView';
import useConfirm from './useConfirm';
import useDraft from './useDraft';
import useRuntime from './useRuntime';

/** One item's answer, and the ways to change it. Whatever would replace a fault asks first. */
export default function useChecklistItem(item, guide) {
  const { checklist, faults } = useRuntime();
  const confirm = useConfirm();
  const answer = useDraft(({ draft }) => draft?.answers[item.id]);
  const isPutAside = useDraft((desk) => desk.openForm !== item.id && isHalfTyped(desk, item.id));

  async function replaceWith(label, write) {
    const agreed =
      !(answer?.fault || isPutAside) ||
      (await confirm({
        title: `Remove the fault on ${item.label}?`,
        message: 'Its description and photos will be deleted, and the office will not hear of it.',
        confirmLabel: `Change to ${label}`,
        cancelLabel: 'Keep the fault',
        destructive: true,
      }));
    if (!agreed) return;
    write();
    guide.moveOnFrom(item);
  }

  const openFault = () => faults.open(item.id);

  return {
    answer,
    isPutAside,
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
}
