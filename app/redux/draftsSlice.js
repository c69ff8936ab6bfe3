import { MINUTE } from '@prestart/domain';
import { createSlice } from '@reduxjs/toolkit';

import { accountErased, workRecorded } from './events';
import { isEdited } from '../utils/faultForm';

/**
 * @typedef {object} Fault a report saved on an answer
 * @property {string} client_id
 * @property {string} description
 * @property {string} severity
 * @property {string[]} photos kept names
 * @property {string} created_at
 * @property {string} [repeat_of] the known fault that it answers
 * @property {boolean} [worse] true for Worse, and false for Still there
 *
 * @typedef {object} FaultForm a Fault as far as it has been typed. It has a `client_id` if it edits a saved one.
 * @property {object|null} vehicle null until the driver says which
 * @property {string} [answer_id] the answer that it will be saved on. Without one it is reported by itself.
 * @property {string} [shift_id] the shift that its vehicle is on
 * @property {string} [opened_in] the shift that it was opened in, once another vehicle may have been chosen
 * @property {string} [item_key] with `item_label` and `min_severity`
 * @property {object} opened_as its description, severity and photos when it was opened
 *
 * @typedef {object} Unit one vehicle of a run, which becomes one pre-start
 * @property {string} id the pre-start's client_id
 * @property {{id: string, registration: string, name: string, towed?: boolean, meter?: string}} vehicle
 * @property {object} template the version that the driver was given, with its items
 * @property {number} [odometer]
 * @property {object[]} repairs the repairs that the driver is shown
 *
 * @typedef {object} Draft a run over a truck and its trailers, or over trailers that will join a shift
 * @property {string} id the truck's pre-start's, if there is a truck
 * @property {Unit[]} units
 * @property {{shift_id: string}} [joins]
 * @property {Record<string, {value: string, reading?: number, faults?: Fault[]}>} answers by `answerId`
 * @property {Record<string, {note?: string, photos?: string[], typed?: string}>} inputs by `answerId`. They can come
 *   before their answer. `typed` is the text of a reading.
 * @property {Record<string, number>} spent_ms by vehicle id
 * @property {string[]} left_behind the registrations of unfit trailers that the driver had meant to take
 * @property {number} section index of the section on screen, counted over all units
 * @property {string} started_at
 * @property {string} touched_at
 * @property {boolean} [aged] it sat for over 12 hours, so its passes were cleared
 */

/** How the key of a shift's fault form begins. */
export const SHIFT_FORM = 'shift';

/** Two trailers may share a checklist, and an item keeps its key in a new version. */
export const answerId = (vehicleId, itemKey) => `${vehicleId}:${itemKey}`;

const vehicleIdOf = (id) => id.slice(0, id.indexOf(':'));

// A longer gap between taps is a break, not time spent checking.
const LONGEST_GAP = 5 * MINUTE;

const NO_DRAFTS = Object.freeze({ draft: null, forms: Object.freeze({}), openForm: null });

function countTime(draft, id, at) {
  const gap = Math.min(Math.max(Date.parse(at) - Date.parse(draft.touched_at), 0), LONGEST_GAP);
  draft.spent_ms[vehicleIdOf(id)] = (draft.spent_ms[vehicleIdOf(id)] ?? 0) + gap;
  draft.touched_at = at;
}

function dropForm(drafts, key) {
  delete drafts.forms[key];
  if (drafts.openForm === key) drafts.openForm = null;
}

function dropForms(drafts, test) {
  for (const [key, form] of Object.entries(drafts.forms)) if (test(form)) dropForm(drafts, key);
}

function dropFaults(draft, id, test) {
  const answer = draft.answers[id];
  if (!answer?.faults) return;
  answer.faults = answer.faults.filter((fault) => !test(fault));
  if (answer.faults.length === 0) delete draft.answers[id];
}

/** Takes a unit out of the run. Its half-typed faults outlast it, to be reported by themselves. */
function closeUnit(drafts, unitId) {
  const { draft } = drafts;
  const { vehicle } = draft.units.find(({ id }) => id === unitId);
  const isOfVehicle = (id) => id !== undefined && vehicleIdOf(id) === vehicle.id;
  for (const [key, { answer_id, ...form }] of Object.entries(drafts.forms)) {
    if (!isOfVehicle(answer_id)) continue;
    dropForm(drafts, key);
    if (isEdited(form) && !form.client_id) drafts.forms[`${unitId} ${key}`] = form;
  }
  for (const table of [draft.answers, draft.inputs])
    for (const id of Object.keys(table).filter(isOfVehicle)) delete table[id];
  Object.assign(draft, { units: draft.units.filter(({ id }) => id !== unitId), section: 0 });
  if (draft.units.length === 0) drafts.draft = null;
}

/** Makes a reducer over one account's drafts: its check and its half-typed faults. */
const onDrafts =
  (change) =>
  (state, { payload }) => {
    state[payload.account] ??= { ...NO_DRAFTS, forms: {} };
    change(state[payload.account], payload);
  };

/** A keyboard or screen reader can still reach a checklist while its filing is saved. That changes nothing. */
const onDraft = (change) => onDrafts((drafts, payload) => drafts.draft && change(drafts, payload));

const slice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftBegun: onDrafts((drafts, { draft }) => {
      drafts.draft = draft;
    }),
    draftChanged: onDraft(({ draft }, { changes }) => Object.assign(draft, changes)),
    unitChanged: onDraft(({ draft }, { id, changes }) => {
      draft.units = draft.units.map((unit) => (unit.id === id ? { ...unit, ...changes } : unit));
    }),
    draftDiscarded: onDrafts((drafts) => {
      drafts.draft = null;
      dropForms(drafts, (form) => form.answer_id);
    }),
    draftAged: onDraft(({ draft }, { at }) => {
      for (const [id, { faults = [] }] of Object.entries(draft.answers)) {
        draft.answers[id].faults = faults;
        dropFaults(draft, id, (fault) => fault.worse === false);
      }
      for (const [id, { note }] of Object.entries(draft.inputs)) if (!draft.answers[id]) draft.inputs[id] = { note };
      Object.assign(draft, { started_at: at, touched_at: at, spent_ms: {}, section: 0, aged: true });
    }),
    answered: onDraft((drafts, { id, value, reading, at }) => {
      const { answers, inputs } = drafts.draft;
      answers[id] = { value, reading, ...(value === 'fail' && { faults: answers[id]?.faults ?? [] }) };
      if (value !== 'fail') dropForms(drafts, (form) => form.answer_id === id);
      if (reading === undefined) delete inputs[id]?.typed;
      countTime(drafts.draft, id, at);
    }),
    inputChanged: onDraft(({ draft: { answers, inputs } }, { id, changes }) => {
      inputs[id] = { ...inputs[id], ...changes };
      // A reading that is being changed no longer decides anything.
      if (changes.typed === undefined) return;
      if (answers[id]?.faults?.length > 0) delete answers[id].reading;
      else delete answers[id];
    }),
    faultSaved: onDraft((drafts, { id, fault, key, at }) => {
      const { faults = [], reading } = drafts.draft.answers[id] ?? {};
      const slotOf = (report) => report.repeat_of ?? report.client_id;
      const others = faults.filter((saved) => slotOf(saved) !== slotOf(fault) && saved.client_id !== fault.client_id);
      drafts.draft.answers[id] = { value: 'fail', reading, faults: [...others, fault] };
      dropForm(drafts, key);
      countTime(drafts.draft, id, at);
    }),
    faultRemoved: onDraft((drafts, { id, client_id }) => {
      dropFaults(drafts.draft, id, (fault) => fault.client_id === client_id);
      dropForms(drafts, (form) => form.client_id === client_id);
    }),
    formOpened: onDrafts((drafts, { key, form }) => {
      drafts.forms[key] ??= form;
      drafts.openForm = key;
    }),
    formEdited: onDrafts((drafts, { key, changes }) => {
      if (drafts.forms[key]) Object.assign(drafts.forms[key], changes);
    }),
    pickerOpened: onDrafts((drafts, { place }) => {
      drafts.pickingFor = place;
    }),
    pickerClosed: onDrafts((drafts) => {
      delete drafts.pickingFor;
    }),
    formSetAside: onDrafts((drafts) => {
      drafts.openForm = null;
    }),
    formDiscarded: onDrafts((drafts, { key }) => dropForm(drafts, key)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        workRecorded,
        onDrafts((drafts, { closesUnit, closesForm }) => {
          if (closesUnit) closeUnit(drafts, closesUnit);
          if (closesForm) dropForm(drafts, closesForm);
        }),
      )
      .addCase(accountErased, (state, { payload }) => {
        delete state[payload.account];
      }),
});

export const {
  answered,
  draftAged,
  draftBegun,
  draftChanged,
  draftDiscarded,
  faultRemoved,
  faultSaved,
  formDiscarded,
  formEdited,
  formOpened,
  formSetAside,
  inputChanged,
  pickerClosed,
  pickerOpened,
  unitChanged,
} = slice.actions;

/**
 * @returns {{draft: Draft|null, forms: Record<string, FaultForm>, openForm: string|null, pickingFor?: string|object}}
 *   `pickingFor` is the form's key, or the `{answer_id}`, that the camera is open for
 */
export const selectDrafts = (state) => state.drafts[state.session.current] ?? NO_DRAFTS;

/** The kept photos that one account's drafts name. */
export const draftPhotos = ({ draft, forms }) =>
  [
    ...Object.values(forms),
    ...Object.values(draft?.inputs ?? {}),
    ...Object.values(draft?.answers ?? {}).flatMap((answer) => answer.faults ?? []),
  ].flatMap((holder) => holder.photos ?? []);

export default slice.reducer;
