import { DAY, isUnderWay, withShiftFacts } from '@prestart/domain';
import { createSlice } from '@reduxjs/toolkit';

import { accountErased, faultsDetached, itemsDiscarded, itemSent, workRecorded, workRequeued } from './events';
import { isUnsentCritical } from '../utils/isUnsent';
import { isAheadOf, mergeShift } from '../utils/mergeRecords';

// The phone's own copy of what its drivers did, in the API's shapes, so that screens can show a record before the
// server has it. Each entry also has `account`, and once the server has it `sent_at` and `sent_seq`. `seq` counts
// the server's answers: a read that began at a given count already includes every entry sent up to it. A pre-start's
// `unfit_seq` is the count at which the server last refused it a shift because the vehicle was unfit. A defect is
// `relayed` when it is unsent, but the office has heard of it from a repeat that is as serious. One with no
// `account` is an unsent Critical that outlived its driver's account, to keep its vehicle unfit until it is relayed.

const TABLES = ['prestarts', 'shifts', 'defects'];
const KEPT_AFTER_SENDING = 3 * DAY;
const UNSENT = { sent_at: null, sent_seq: null };
const TABLE_MADE_BY = { prestart: 'prestarts', shift_start: 'shifts', fault: 'defects' };

function put(table, record, extra) {
  if (record) table[record.id] = { ...table[record.id], ...record, ...extra };
}

const isDriversOwn = (shift, { kind, by_id }) =>
  kind === 'driver_end' || (kind !== 'admin_end' && by_id === shift.driver_id);

/**
 * A shift counts as sent only once the server has all of its driver's facts. Anyone else's that it has lost in a
 * restore can't be sent again, so the phone forgets them too.
 */
function storeShift(state, shift, sent) {
  const stored = state.shifts[shift.id];
  // A deactivated member is told only that their upload was stored.
  if (!shift.facts) return put(state.shifts, stored && shift, sent);
  const local = stored && { ...stored, facts: stored.facts.filter((fact) => isDriversOwn(shift, fact)) };
  return put(state.shifts, mergeShift(shift, local), !(local && isAheadOf(shift, local)) && sent);
}

/** Takes back the fact that a queue item made, if it made one. The server's word on the shift then counts again. */
function forgetFact(state, { subject, body }) {
  const shift = state.shifts[subject];
  if (!shift?.facts.some(({ id }) => id === body.client_id)) return;
  const facts = shift.facts.filter(({ id }) => id !== body.client_id);
  state.shifts[subject] = withShiftFacts({ ...shift, facts, status: isUnderWay(shift) ? shift.status : 'active' });
}

function storeRefusal(state, prestartId, reason) {
  put(
    state.prestarts,
    { id: prestartId, shift_refused: reason, refused_here: false },
    reason === 'vehicle_unfit' && { unfit_seq: state.seq },
  );
}

function storeDefect(state, defect, sent) {
  const first = state.defects[state.defects[defect.id]?.repeat_of];
  if (first && !first.sent_at && first.severity === defect.severity) first.relayed = true;
  if (first?.relayed && !first.account) delete state.defects[first.id];
  put(state.defects, { ...defect, relayed: false }, sent);
}

function removeWhere(state, test) {
  for (const name of TABLES) {
    for (const entry of Object.values(state[name])) if (test(entry, name)) delete state[name][entry.id];
  }
}

function eraseAccount(state, { payload: { account, keepsCriticals } }) {
  const kept = Object.values(state.defects).filter((entry) => entry.account === account && isUnsentCritical(entry));
  removeWhere(state, (entry) => entry.account === account);
  for (const { id, vehicle_id, registration, item_key, item_label, severity, description, created_at } of kept) {
    const fault = { id, vehicle_id, registration, item_key, item_label, severity, description, created_at };
    if (keepsCriticals) put(state.defects, fault, UNSENT);
  }
}

const localRecords = createSlice({
  name: 'localRecords',
  initialState: { seq: 0, prestarts: {}, shifts: {}, defects: {} },
  reducers: {
    shiftReceived(state, { payload: { account, shift, at } }) {
      storeShift(state, shift, { account, sent_at: at, sent_seq: state.seq });
    },
    refusalReceived(state, { payload: { prestartId, reason } }) {
      state.seq += 1;
      storeRefusal(state, prestartId, reason);
    },
    startRefused(state, { payload: { prestartId, reason } }) {
      put(state.prestarts, { id: prestartId, shift_refused: reason, refused_here: true });
    },
    localRecordsPruned(state, { payload: { now, busyIds } }) {
      removeWhere(
        state,
        (entry, name) =>
          now - Date.parse(entry.sent_at) > KEPT_AFTER_SENDING &&
          !busyIds.includes(entry.id) &&
          !(name === 'shifts' && isUnderWay(entry)),
      );
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(workRecorded, (state, { payload: { account, prestart, shift, defects = [] } }) => {
        const unsent = { account, ...UNSENT };
        put(state.prestarts, prestart && { ...unsent, ...prestart });
        put(state.shifts, shift, unsent);
        for (const defect of defects) put(state.defects, defect, unsent);
      })
      .addCase(workRequeued, (state, { payload: { prestarts, shifts, defects } }) => {
        for (const prestart of prestarts)
          put(state.prestarts, { ...prestart, ...state.prestarts[prestart.id] }, UNSENT);
        for (const shift of shifts) put(state.shifts, mergeShift(state.shifts[shift.id], shift), UNSENT);
        // What the office did about a fault was lost along with it.
        for (const defect of defects) state.defects[defect.id] = { ...defect, ...UNSENT };
      })
      .addCase(faultsDetached, (state, { payload: { items } }) => {
        for (const { subject, vehicle } of items) state.defects[subject].vehicle_id = vehicle.id;
      })
      .addCase(itemSent, (state, { payload: { item, at, prestart, shift, defects = [] } }) => {
        state.seq += 1;
        const sent = { account: item.account, sent_at: at, sent_seq: state.seq };
        put(state.prestarts, prestart, sent);
        if (prestart?.shift_refused) storeRefusal(state, prestart.id, prestart.shift_refused);
        // The server may have had the same fact under another id.
        if (shift?.facts) forgetFact(state, item);
        if (shift) storeShift(state, shift, sent);
        for (const defect of defects) storeDefect(state, defect, sent);
      })
      .addCase(itemsDiscarded, (state, { payload: { items } }) => {
        for (const item of items) forgetFact(state, item);
        const made = (name, id) => items.some((item) => TABLE_MADE_BY[item.kind] === name && item.subject === id);
        removeWhere(state, (entry, name) => made(name, entry.id) || made('prestarts', entry.prestart_id));
      })
      .addCase(accountErased, eraseAccount),
});

export const { localRecordsPruned, refusalReceived, shiftReceived, startRefused } = localRecords.actions;

export default localRecords.reducer;
