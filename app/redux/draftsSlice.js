import { MINUTE } from '@prestart/domain';
import { createSlice } from '@reduxjs/toolkit';

import { accountErased, workRecorded } from './events';

/**
 * @typedef {{description: string, severity: string|null, photos: string[], repeat_of?: string}} FaultForm
 *   a fault as far as it has been typed; `photos` holds kept names
 *
 * @typedef {object} Draft
 * @property {string} id the pre-start's client_id
 * @property {{id: string, registration: string, name: string}} vehicle
 * @property {object} template the version that the driver was given, with its items
 * @property {number} odometer
 * @property {Record<string, {item_id: string, value: string, fault?: FaultForm}>} answers by item id
 * @property {object[]} repairs the repairs that the driver was shown
 * @property {number} section index of the section on screen
 * @property {string} started_at
 * @property {string} touched_at
 * @property {number} spent_ms
 * @property {boolean} [aged] it sat for over 12 hours, so its passes were cleared
 */

/** The key of the fault form that belongs to the running shift. Every other key is a checklist item's id. */
export const SHIFT_FORM = 'shift';

// A longer gap between taps is a break, not time spent checking.
const LONGEST_GAP = 5 * MINUTE;

const EMPTY_DESK = Object.freeze({ draft: null, forms: Object.freeze({}), openForm: null });

function touch(draft, at) {
  draft.spent_ms += Math.min(Math.max(Date.parse(at) - Date.parse(draft.touched_at), 0), LONGEST_GAP);
  draft.touched_at = at;
}

function dropForm(desk, key) {
  delete desk.forms[key];
  if (desk.openForm === key) desk.openForm = null;
}

function dropDraft(desk) {
  desk.draft = null;
  for (const key of Object.keys(desk.forms)) if (key !== SHIFT_FORM) dropForm(desk, key);
}

/** Makes a reducer over one account's desk: its draft and its half-typed faults. */
const onDesk =
  (change) =>
  (state, { payload }) => {
    state[payload.account] ??= { ...EMPTY_DESK, forms: {} };
    change(state[payload.account], payload);
  };

/** A keyboard or screen reader can still reach a checklist while its filing is saved. That changes nothing. */
const onDraft = (change) => onDesk((desk, payload) => desk.draft && change(desk, payload));

const drafts = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftBegun: onDesk((desk, { draft, forms }) => {
      dropDraft(desk);
      desk.draft = draft;
      Object.assign(desk.forms, forms);
    }),
    draftChanged: onDraft((desk, { changes }) => Object.assign(desk.draft, changes)),
    draftDiscarded: onDesk(dropDraft),
    draftAged: onDesk(({ draft }, { at }) => {
      for (const [itemId, answer] of Object.entries(draft.answers)) if (!answer.fault) delete draft.answers[itemId];
      Object.assign(draft, { started_at: at, touched_at: at, spent_ms: 0, section: 0, aged: true });
    }),
    answered: onDraft((desk, { answer, at }) => {
      desk.draft.answers[answer.item_id] = answer;
      dropForm(desk, answer.item_id);
      touch(desk.draft, at);
    }),
    formOpened: onDesk((desk, { key, form }) => {
      desk.forms[key] ??= form;
      desk.openForm = key;
    }),
    formEdited: onDesk((desk, { key, changes }) => {
      if (desk.forms[key]) Object.assign(desk.forms[key], changes);
    }),
    formSetAside: onDesk((desk) => {
      desk.openForm = null;
    }),
    formDiscarded: onDesk((desk, { key }) => dropForm(desk, key)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        workRecorded,
        onDesk((desk, { closesDraft, closesForm }) => {
          if (closesDraft) dropDraft(desk);
          if (closesForm) dropForm(desk, closesForm);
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
  formDiscarded,
  formEdited,
  formOpened,
  formSetAside,
} = drafts.actions;

/** @returns {{draft: Draft|null, forms: Record<string, FaultForm>, openForm: string|null}} */
export const selectDesk = (state) => state.drafts[state.session.current] ?? EMPTY_DESK;

export default drafts.reducer;
