import { createSlice } from '@reduxjs/toolkit';

import { accountErased, faultsDetached, itemsDiscarded, itemSent, workRecorded, workRequeued } from './events';

/**
 * @typedef {object} OutboxItem one write that waits to be sent; the slice holds them in the order they happened
 * @property {string} id
 * @property {string} account
 * @property {'prestart'|'shift_start'|'shift_end'|'shift_correction'|'trailer_attach'|'trailer_detach'|'fault'|'photo'} kind
 * @property {string} subject the id of the pre-start, shift or defect that it makes or adds to
 * @property {string[]} needs ids of the items that must be stored first
 * @property {object} body
 * @property {{id: string, registration: string}} vehicle
 * @property {string} created_at
 * @property {boolean} [attempted] from here on its body never changes
 * @property {number} [failures]
 * @property {{message: string, retryable: boolean, status?: number}|null} [problem] set while it needs attention
 * @property {boolean} [resent] the server had stored it, and lost it
 * @property {boolean} [detached] a fault that goes on its own, since the record that held it was refused
 */

const without = (state, ids) => state.filter((item) => !ids.includes(item.id));

/** Puts items ahead of the rest, in place of any with the same id. */
const withFirst = (state, items) => [
  ...items,
  ...without(
    state,
    items.map(({ id }) => id),
  ),
];

/** A detached fault's photos no longer wait for the record that held it. */
function withDetached(state, faults) {
  const follow = (item) => {
    const fault = item.kind === 'photo' && faults.find(({ subject }) => subject === item.subject);
    return fault ? { ...item, needs: [fault.id] } : item;
  };
  return withFirst(state.map(follow), faults);
}

const onItem =
  (change) =>
  (state, { payload }) => {
    const item = state.find(({ id }) => id === payload.id);
    if (item) change(item, payload);
  };

const outbox = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    attemptBegun: onItem((item) => {
      item.attempted = true;
    }),
    bodyRevised: onItem((item, { body }) => {
      if (!item.attempted) item.body = body;
    }),
    retryStateChanged: onItem((item, { failures, problem }) => {
      Object.assign(item, { failures, problem });
    }),
    itemWithdrawn: (state, { payload }) => without(state, [payload.id]),
  },
  extraReducers: (builder) =>
    builder
      .addCase(workRecorded, (state, { payload }) => [...state, ...payload.items])
      .addCase(workRequeued, (state, { payload }) => withFirst(state, payload.items))
      .addCase(faultsDetached, (state, { payload }) => withDetached(state, payload.items))
      .addCase(itemSent, (state, { payload }) => without(state, [payload.item.id]))
      .addCase(itemsDiscarded, (state, { payload }) =>
        without(
          state,
          payload.items.map((item) => item.id),
        ),
      )
      .addCase(accountErased, (state, { payload }) => state.filter((item) => item.account !== payload.account)),
});

export const { attemptBegun, bodyRevised, itemWithdrawn, retryStateChanged } = outbox.actions;

export default outbox.reducer;
