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

const NO_DRAFTS = Object.freeze({ draft: null, forms: Object.freeze({}), openForm: null });

function touch(draft, at) {
  draft.spent_ms += Math.min(Math.max(Date.parse(at) - Date.parse(draft.touched_at), 0), LONGEST_GAP);
  draft.touched_at = at;
}

function dropForm(ownDrafts, key) {
  delete ownDrafts.forms[key];
  if (ownDrafts.openForm === key) ownDrafts.openForm = null;
}

function dropDraft(ownDrafts) {
  ownDrafts.draft = null;
  for (const key of Object.keys(ownDrafts.forms)) if (key !== SHIFT_FORM) dropForm(ownDrafts, key);
}

/** Makes a reducer over one account's drafts: its check and its half-typed faults. */
const onDrafts =
  (change) =>
  (state, { payload }) => {
    state[payload.account] ??= { ...NO_DRAFTS, forms: {} };
    change(state[payload.account], payload);
  };

/** A keyboard or screen reader can still reach a checklist while its filing is saved. That changes nothing. */
const onDraft = (change) => onDrafts((ownDrafts, payload) => ownDrafts.draft && change(ownDrafts, payload));

const drafts = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftBegun: onDrafts((ownDrafts, { draft, forms }) => {
      dropDraft(ownDrafts);
      ownDrafts.draft = draft;
      Object.assign(ownDrafts.forms, forms);
    }),
    draftChanged: onDraft((ownDrafts, { changes }) => Object.assign(ownDrafts.draft, changes)),
    draftDiscarded: onDrafts(dropDraft),
    draftAged: onDrafts(({ draft }, { at }) => {
      for (const [itemId, answer] of Object.entries(draft.answers)) if (!answer.fault) delete draft.answers[itemId];
      Object.assign(draft, { started_at: at, touched_at: at, spent_ms: 0, section: 0, aged: true });
    }),
    answered: onDraft((ownDrafts, { answer, at }) => {
      ownDrafts.draft.answers[answer.item_id] = answer;
      dropForm(ownDrafts, answer.item_id);
      touch(ownDrafts.draft, at);
    }),
    formOpened: onDrafts((ownDrafts, { key, form }) => {
      ownDrafts.forms[key] ??= form;
      ownDrafts.openForm = key;
    }),
    formEdited: onDrafts((ownDrafts, { key, changes }) => {
      if (ownDrafts.forms[key]) Object.assign(ownDrafts.forms[key], changes);
    }),
    formSetAside: onDrafts((ownDrafts) => {
      ownDrafts.openForm = null;
    }),
    formDiscarded: onDrafts((ownDrafts, { key }) => dropForm(ownDrafts, key)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        workRecorded,
        onDrafts((ownDrafts, { closesDraft, closesForm }) => {
          if (closesDraft) dropDraft(ownDrafts);
          if (closesForm) dropForm(ownDrafts, closesForm);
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
export const selectDrafts = (state) => state.drafts[state.session.current] ?? NO_DRAFTS;

export default drafts.reducer;
