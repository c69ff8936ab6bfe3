import { selectDrafts } from '../../redux/draftsSlice';
import { halfTypedItem } from '../../services/checklist/draftView';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';
import useLocationAccess from '../location/useLocationAccess';

/** Submit, which never drops a half-typed fault without asking. */
export default function useChecklistSubmit(guide) {
  const { checklist, faults, store } = useRuntime();
  const { isAvailable } = useLocationAccess();
  const confirm = useConfirm();
  const unfinished = () => halfTypedItem(selectDrafts(store.getState()));

  return async () => {
    for (let item = unfinished(); item; item = unfinished()) {
      const drop = await confirm({
        title: `The fault on ${item.label} is not saved`,
        message: 'The office will only get what you save.',
        confirmLabel: 'Submit without it',
        cancelLabel: 'Finish the fault',
        destructive: true,
      });
      // The check may have been filed behind the question, if the app was left with a Critical fault in it.
      if (unfinished() !== item) return;
      if (!drop) {
        guide.goTo(item);
        faults.open(item.id);
        return;
      }
      faults.discard(item.id);
    }
    await checklist.submit({ locationAvailable: isAvailable });
  };
}
