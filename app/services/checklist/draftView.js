import { checklistProgress, isAnswered, prestartStatus } from '@prestart/domain';

import { isBlankForm } from './faultForms';

// What the screens read off a member's drafts: `{draft, forms, openForm}`, as in redux/draftsSlice.js.

export const holdsCritical = (draft) => Boolean(draft) && prestartStatus(Object.values(draft.answers)) === 'unfit';

export const progressOf = (draft) => checklistProgress(draft?.template.items ?? [], draft?.answers);

/** The required items among `items` that still need an answer. */
export const stillToAnswer = (draft, items) =>
  items.filter((item) => item.required && !isAnswered(draft?.answers[item.id]));

/** Whether an item has a fault with words or photos that were never saved. */
export const isHalfTyped = ({ forms }, itemId) => Boolean(forms[itemId]) && !isBlankForm(forms[itemId]);

export const halfTypedItem = (ownDrafts) =>
  ownDrafts.draft?.template.items.find((item) => isHalfTyped(ownDrafts, item.id));

/** Faults or repairs that belong to no item of this checklist, such as one reported during a shift. */
export const offChecklist = (entries, items) =>
  entries.filter((entry) => !items.some((item) => item.key === entry.item_key));

/** A check that is cut short has not shown the repairs on the items it never reached. They wait for the next driver. */
export function repairsReached({ repairs, template, answers }) {
  const unreached = template.items.filter((item) => !answers[item.id]);
  return offChecklist(repairs, unreached);
}
