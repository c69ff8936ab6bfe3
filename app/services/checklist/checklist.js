import { checklistProgress, faultSchema, SPANS } from '@prestart/domain';

import { holdsCritical, repairsReached } from './draftView';
import { isBlankForm } from './faultForms';
import {
  answered,
  draftAged,
  draftBegun,
  draftChanged,
  draftDiscarded,
  selectDrafts,
  SHIFT_FORM,
} from '../../redux/draftsSlice';
import { workRecorded } from '../../redux/events';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { prestartWork } from '../outbox/workItems';

/** The signed-in driver's one draft, from its first tap to the queue. Every change is saved as it is made. */
export function createChecklist({ store, save, clock, outbox, shifts, faults, newId }) {
  const state = () => store.getState();
  const ownDrafts = () => selectDrafts(state());
  const act = (action, payload) => store.dispatch(action({ account: selectAccount(state()), ...payload }));

  function openDraft({ vehicle, template, odometer, repairs }, forms) {
    const at = clock.nowIso();
    const draft = { id: newId(), vehicle, template, odometer, repairs, answers: {}, section: 0 };
    act(draftBegun, { draft: { ...draft, started_at: at, touched_at: at, spent_ms: 0 }, forms });
  }

  /** A draft over 12 hours old keeps its faults and asks for its passes again. */
  function ageDraft() {
    const { draft } = ownDrafts();
    if (draft && clock.now() - Date.parse(draft.started_at) > SPANS.draftLife) act(draftAged, { at: clock.nowIso() });
  }

  async function file({ declared, locationAvailable }) {
    const { draft } = ownDrafts();
    const context = { me: selectMe(state()), vehicle: draft.vehicle, at: clock.nowIso() };
    const unfit = holdsCritical(draft);
    // A request inside the pre-start can't be taken back once tried, so one that the phone may refuse goes apart.
    const requestsShift =
      !unfit && !shifts.mayBeRefused(context, { vehicle_id: draft.vehicle.id, submitted_at: context.at });
    const start = requestsShift ? { client_id: newId(), location_available: locationAvailable } : null;
    const work = prestartWork(context, { ...draft, declared }, start);
    const outlook = unfit ? { shift_refused: 'vehicle_unfit' } : { next_shift_id: start?.client_id };
    act(workRecorded, { ...work, prestart: { ...work.prestart, ...outlook }, closesDraft: true });

    let settled;
    if (start) settled = shifts.settleStart(context, work.items[0], draft.id, start);
    else settled = unfit ? outbox.drain() : shifts.start(work.prestart, { locationAvailable });
    return { id: draft.id, saved: await save(), settled };
  }

  /**
   * Files the draft as unfit if it holds a saved Critical fault, with its other items not checked. Half-typed faults
   * go along where they are complete, and otherwise stay behind in a new draft.
   * @returns {Promise<{id: string, saved: boolean}|null>} null if there was nothing to file
   */
  async function reportNow() {
    const { draft, forms } = ownDrafts();
    if (!holdsCritical(draft)) return null;
    const unfinished = {};
    for (const [key, form] of Object.entries(forms)) {
      if (key === SHIFT_FORM || isBlankForm(form)) continue;
      const saved = draft.answers[key]?.fault;
      // An edit that was never saved adds its words and photos, but can't lower a Critical.
      const merged = saved?.severity === 'critical' ? { ...form, severity: 'critical' } : form;
      if (faultSchema.isValidSync(merged)) faults.saveOnItem(key, merged);
      else if (!saved) unfinished[key] = form;
    }
    act(draftChanged, { changes: { repairs: repairsReached(ownDrafts().draft) } });
    const filing = file({ declared: false });
    if (Object.keys(unfinished).length > 0) openDraft({ ...draft, repairs: [] }, unfinished);
    return filing;
  }

  return {
    ageDraft,
    reportNow,

    /** Starts a draft in place of any other. `vehicle` is one of useFleet's. */
    begin({ vehicle: { id, registration, name, repairs }, template, odometer }) {
      reportNow();
      openDraft({ vehicle: { id, registration, name }, template, odometer, repairs });
      return save();
    },

    /** Pass or N/A, in place of any fault on the item. A Fail goes through the fault forms. */
    answer: (item_id, value) => act(answered, { answer: { item_id, value }, at: clock.nowIso() }),

    /** For `section`, `odometer` and `repairs`. */
    change: (changes) => act(draftChanged, { changes }),

    /** Throws the draft away, unless it holds a Critical fault, which is filed instead. */
    async discard() {
      if (await reportNow()) return;
      act(draftDiscarded);
      await save();
    },

    /**
     * Files a complete draft and asks for its shift. It resolves as soon as the record is saved; the local record is
     * `starting` until `settled`, when it has a `shift` or a `shift_refused`.
     * @returns {Promise<{id: string, saved: boolean, settled: Promise}|null>} null if there is no complete draft
     */
    async submit({ locationAvailable }) {
      ageDraft();
      const { draft } = ownDrafts();
      if (!draft || !checklistProgress(draft.template.items, draft.answers).complete) return null;
      return file({ declared: true, locationAvailable });
    },
  };
}
