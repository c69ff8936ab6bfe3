import { faultSchema, LIMITS } from '@prestart/domain';

import {
  answered,
  formDiscarded,
  formEdited,
  formOpened,
  formSetAside,
  selectDrafts,
  SHIFT_FORM,
} from '../../redux/draftsSlice';
import { workRecorded } from '../../redux/events';
import { selectLocalRecords } from '../../redux/selectors';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { shiftFaultWork } from '../outbox/workItems';
import { vehicleOf } from '../shifts/shifts';

const BLANK = { description: '', severity: null, photos: [] };

export const isBlankForm = (form) => form.description.trim() === '' && form.photos.length === 0;

/**
 * The fault sheet's contents, saved as they are typed. A form's key is a checklist item's id, or SHIFT_FORM for a
 * fault found during a shift.
 */
export function createFaultForms({ store, save, clock, outbox, photos, newId }) {
  const state = () => store.getState();
  const ownDrafts = () => selectDrafts(state());
  const act = (action, payload) => store.dispatch(action({ account: selectAccount(state()), ...payload }));
  const savedFault = (key) => ownDrafts().draft?.answers[key]?.fault;
  let pickersOpen = 0;

  const finished = (form, earlier) => ({
    ...form,
    ...faultSchema.validateSync({ description: form.description, severity: form.severity }),
    client_id: earlier?.client_id ?? newId(),
    // A repeat that is dated before a repair counts as repaired, so a new severity is a new sighting.
    created_at: earlier && earlier.severity === form.severity ? earlier.created_at : clock.nowIso(),
  });

  function saveOnItem(item_id, form) {
    const fault = finished(form, savedFault(item_id));
    act(answered, { answer: { item_id, value: 'fail', fault }, at: clock.nowIso() });
    return fault;
  }

  function reportOnShift({ shift_id, ...form }) {
    const fault = finished(form);
    const shift = selectLocalRecords(state()).shifts.find(({ id }) => id === shift_id);
    const context = { me: selectMe(state()), vehicle: vehicleOf(shift), at: fault.created_at };
    act(workRecorded, { ...shiftFaultWork(context, shift.id, fault), closesForm: SHIFT_FORM });
    return fault;
  }

  return {
    /** True while the camera or the photo library is in front of the app. */
    isPickingPhoto: () => pickersOpen > 0,

    /**
     * Opens a form on what was typed before, else on the item's saved fault, else on `prefill`. The shift's form
     * needs `prefill.shift_id`.
     */
    open: (key, prefill) => act(formOpened, { key, form: { ...BLANK, ...prefill, ...savedFault(key) } }),

    edit: (key, changes) => act(formEdited, { key, changes }),

    /** Closes the sheet. What was typed is kept for next time, unless there is nothing new in it. */
    setAside() {
      const { openForm: key, forms } = ownDrafts();
      if (!key) return;
      const unchanged = JSON.stringify({ ...BLANK, ...savedFault(key) }) === JSON.stringify(forms[key]);
      if (unchanged || (isBlankForm(forms[key]) && !savedFault(key))) act(formDiscarded, { key });
      else act(formSetAside);
    },

    discard: (key) => act(formDiscarded, { key }),

    /**
     * @param {(limit: number) => Promise<string[]>} pick opens the camera or library, and gives JPEG uris. The form
     *   is on disk first, because Android may kill the app while the camera is open.
     */
    async addPhotos(key, pick) {
      const room = () => LIMITS.photosPerFault - (ownDrafts().forms[key]?.photos.length ?? Infinity);
      if (room() <= 0) throw new Error(`Photos: a fault holds at most ${LIMITS.photosPerFault}.`);
      pickersOpen += 1;
      try {
        await save();
        for (const uri of await pick(room())) {
          await photos.keep(uri, (name) => {
            if (room() > 0) act(formEdited, { key, changes: { photos: [...ownDrafts().forms[key].photos, name] } });
          });
        }
        await save();
      } finally {
        pickersOpen -= 1;
      }
    },

    removePhoto(key, name) {
      act(formEdited, { key, changes: { photos: ownDrafts().forms[key].photos.filter((kept) => kept !== name) } });
    },

    /**
     * Saves a form: on its item as a Fail, or for the shift straight into the queue. Throws a yup error if it is
     * incomplete.
     * @param {object} [form] in place of the stored form, as for "Still there"
     * @returns {Promise<{id: string, saved: boolean}>}
     */
    async save(key, form = ownDrafts().forms[key]) {
      const whole = { ...BLANK, ...form };
      const fault = key === SHIFT_FORM ? reportOnShift(whole) : saveOnItem(key, whole);
      const saved = await save();
      outbox.drain();
      return { id: fault.client_id, saved };
    },

    saveOnItem,
  };
}
