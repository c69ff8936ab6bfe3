import { faultSchema, faultsOf, LIMITS, raisedSeverity } from '@prestart/domain';

import { itemsOf } from './draftView';
import {
  faultRemoved,
  faultSaved,
  formDiscarded,
  formEdited,
  formOpened,
  formSetAside,
  inputChanged,
  pickerClosed,
  pickerOpened,
  selectDrafts,
} from '../../redux/draftsSlice';
import { workRecorded } from '../../redux/events';
import { selectLocalRecords } from '../../redux/selectors';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { BLANK_FAULT, fieldsOf, isEdited } from '../../utils/faultForm';
import { faultWork } from '../outbox/workItems';
import { vehicleOf } from '../shifts/shiftWork';

const placeOn = (item) => ({
  answer_id: item.id,
  vehicle: item.vehicle,
  item_key: item.key,
  item_label: item.label,
  min_severity: item.min_severity,
});

/** An item has a form for a new fault, under its answer's id, and one for each known or saved fault. */
const keyOn = (item, slot) => `${item.id} ${slot}`;

/** The fault sheet's contents, saved as they are typed. redux/draftsSlice.js describes a form. */
export function createFaultForms({ store, save, clock, outbox, photos, newId, pendingPhotos, report }) {
  const state = () => store.getState();
  const drafts = () => selectDrafts(state());
  const act = (action, payload) => store.dispatch(action({ account: selectAccount(state()), ...payload }));
  const savedOn = (id) => faultsOf(drafts().draft?.answers[id]);
  let pickersOpen = 0;
  let adopting = null;

  function openAs(key, fields) {
    const form = { ...BLANK_FAULT, ...fields };
    act(formOpened, { key, form: { ...form, opened_as: fieldsOf(form) } });
  }

  function finished({ client_id, photos: names = [], repeat_of, worse, ...form }) {
    const { description, severity: chosen } = faultSchema.validateSync(form, { stripUnknown: true });
    const severity = raisedSeverity(form, chosen);
    const earlier = savedOn(form.answer_id).find((fault) => fault.client_id === client_id);
    // A repeat that is dated before a repair counts as repaired, so a new severity is a new sighting.
    const created_at = earlier?.severity === severity ? earlier.created_at : clock.nowIso();
    return { client_id: client_id ?? newId(), description, severity, photos: names, repeat_of, worse, created_at };
  }

  /** Puts a form's fault on its answer, or if it has none, straight into the queue. */
  function keep(key, form) {
    const fault = finished(form);
    const at = clock.nowIso();
    const context = { me: selectMe(state()), vehicle: form.vehicle, at };
    if (form.answer_id) act(faultSaved, { id: form.answer_id, fault, key, at });
    else act(workRecorded, { ...faultWork(context, { ...form, ...fault }), closesForm: key });
    return fault;
  }

  async function saveForm(key, form = drafts().forms[key]) {
    const { client_id, severity } = keep(key, form);
    const saved = await save();
    outbox.drain();
    return { id: client_id, severity, saved };
  }

  /** `place` is a form's key, or `{answer_id}` for an answer's own photos. */
  const photosAt = (place) =>
    place.answer_id
      ? drafts().draft && (drafts().draft.inputs[place.answer_id]?.photos ?? [])
      : drafts().forms[place]?.photos;

  const setPhotos = (place, names) =>
    act(place.answer_id ? inputChanged : formEdited, { id: place.answer_id, key: place, changes: { photos: names } });

  const photosLeftAt = (place) => LIMITS.photosPerFault - (photosAt(place)?.length ?? Infinity);

  /** The draft, and where the photos belong, are on disk first, because Android may kill the app behind the camera. */
  async function takePhotos(place, pick) {
    const account = selectAccount(state());
    pickersOpen += 1;
    try {
      act(pickerOpened, { place });
      await save();
      for (const uri of await pick(photosLeftAt(place))) {
        await photos.keep(uri, (name) => photosLeftAt(place) > 0 && setPhotos(place, [...photosAt(place), name]));
      }
    } finally {
      pickersOpen -= 1;
      act(pickerClosed, { account });
    }
    await save();
  }

  return {
    keep,

    /** If the app was killed behind the camera, puts the photo where it was meant to go. Otherwise gives null. */
    adoptPendingPhotos() {
      const { pickingFor } = drafts();
      if (pickingFor && pickersOpen === 0) {
        adopting = takePhotos(pickingFor, pendingPhotos)
          .catch(report)
          .finally(() => (adopting = null));
      }
      return adopting;
    },

    /** True while the camera or the photo library is in front of the app. */
    isPickingPhoto: () => pickersOpen > 0,

    /**
     * Opens a form on what was typed before, else on `prefill`. An answer's id is the key for a new fault on its item.
     * Any other form names a `vehicle`, or a `shift_id` for the vehicle of that shift.
     */
    open(key, prefill = {}) {
      const item = itemsOf(drafts().draft).find(({ id }) => id === key);
      const shift = selectLocalRecords(state()).shifts.find(({ id }) => id === prefill.shift_id);
      openAs(key, { ...(item && placeOn(item)), ...(shift && { vehicle: vehicleOf(shift) }), ...prefill });
    },

    openSaved: (item, fault) => openAs(keyOn(item, fault.repeat_of ?? fault.client_id), { ...placeOn(item), ...fault }),

    /** Starts from the driver's own Worse report if they have saved one, and otherwise from the known fault's words. */
    openWorse(item, { id, description, severity }) {
      const saved = savedOn(item.id).find((fault) => fault.repeat_of === id && fault.worse !== false);
      const worse = { repeat_of: id, worse: true, min_severity: raisedSeverity(item, severity) };
      openAs(keyOn(item, id), { ...placeOn(item), description, ...saved, ...worse });
    },

    /** Says that a known fault is unchanged: on a check's `item`, or by itself at `{vehicle, shift_id}`. */
    stillThere({ id, description, severity, item_key, item_label }, { item, ...place }) {
      const form = { description, severity, item_key, item_label, repeat_of: id, worse: false };
      return saveForm(item && keyOn(item, id), { ...form, ...place, answer_id: item?.id });
    },

    edit: (key, changes) => act(formEdited, { key, changes }),

    /** Closes the sheet. Whatever was typed or chosen is kept for next time. */
    setAside() {
      const { openForm: key, forms } = drafts();
      if (key) act(isEdited(forms[key]) ? formSetAside : formDiscarded, { key });
    },

    discard: (key) => act(formDiscarded, { key }),

    /** Takes a saved fault off its answer. */
    remove: ({ answer_id, client_id }) => act(faultRemoved, { id: answer_id, client_id }),

    /** @param {(limit: number) => Promise<string[]>} pick opens the camera or library, and gives JPEG uris */
    async addPhotos(place, pick) {
      if (photosLeftAt(place) <= 0) throw new Error(`Photos: a fault holds at most ${LIMITS.photosPerFault}.`);
      await takePhotos(place, pick);
    },

    removePhoto(place, name) {
      const names = photosAt(place)?.filter((kept) => kept !== name);
      if (names) setPhotos(place, names);
    },

    /**
     * Saves a form. Throws a yup error if it is incomplete.
     * @returns {Promise<{id: string, severity: string, saved: boolean}>}
     */
    save: saveForm,
  };
}
