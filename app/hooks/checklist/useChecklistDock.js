import { combinationName, worstFirst } from '@prestart/domain';

import useDraft from './useDraft';
import { selectDrafts } from '../../redux/draftsSlice';
import { itemsOf, savedFaults, unsavedInRun } from '../../services/checklist/draftView';
import { unansweredFaults } from '../../utils/vehicleFaults';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';
import useLocationAccess from '../location/useLocationAccess';

function unsavedQuestion({ item_label, client_id }) {
  const words = client_id
    ? {
        title: `Your changes to the fault on ${item_label} are not saved`,
        message: 'The office will get the fault as you last saved it.',
        confirmLabel: 'Submit without the changes',
      }
    : {
        title: `The fault on ${item_label} is not saved`,
        message: 'The office will only get what you save.',
        confirmLabel: 'Submit without it',
      };
  return { ...words, cancelLabel: 'Finish the fault', destructive: true };
}

/** Report now, and Submit, which never drops a half-typed fault without asking. */
export default function useChecklistDock(guide) {
  const { checklist, faults, store } = useRuntime();
  const { isAvailable } = useLocationAccess();
  const confirm = useConfirm();
  const drafts = () => selectDrafts(store.getState());

  async function submit() {
    for (let form = unsavedInRun(drafts()); form; form = unsavedInRun(drafts())) {
      const drop = await confirm(unsavedQuestion(form));
      // The check may have been filed behind the question, if the app was left with a Critical fault in it.
      if (unsavedInRun(drafts())?.key !== form.key) return;
      if (!drop) {
        guide.goTo(itemsOf(drafts().draft).find(({ id }) => id === form.answer_id));
        faults.open(form.key);
        return;
      }
      faults.discard(form.key);
    }
    await checklist.submit({ locationAvailable: isAvailable });
  }

  return { submit, reportNow: checklist.reportNow };
}

/** What the driver signs for: their faults, worst first, the known ones that they did not repeat, and the repairs. */
export function useDeclaration(vehicles = []) {
  const draft = useDraft();
  const faults = savedFaults(draft).sort(worstFirst);
  const units = draft?.units ?? [];
  const inRun = vehicles.filter(({ id }) => units.some(({ vehicle }) => vehicle.id === id));
  return {
    faults,
    stillOpen: unansweredFaults(inRun, faults),
    repairs: units.flatMap(({ vehicle, repairs }) => repairs.map((repair) => ({ ...repair, vehicle }))),
    combination: units.length > 1 ? combinationName(units.map((unit) => unit.vehicle)) : null,
  };
}
