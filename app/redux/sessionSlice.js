import { createSlice } from '@reduxjs/toolkit';

import { accountErased } from './events';

/**
 * @typedef {object} Account one member on one server, keyed by member id; its token is in secure storage
 * @property {string} server
 * @property {'active'|'deactivated'|'leaving'|'expired'} state `leaving` is signed out with its token kept only to
 *   finish uploading; `expired` had a 401, and its queue waits for the same member to sign in again
 * @property {object} [me] the last answer of GET /me
 * @property {'account'|'company'} [deleted] what the server has said was deleted
 * @property {boolean} [deviceRemoved] the server has stopped sending alerts to a leaving account
 */

/** The account of someone who has signed in but belongs to no company yet. */
export const NEWCOMER = 'newcomer';

function close(state, account) {
  delete state.accounts[account];
  if (state.current === account) state.current = null;
}

const session = createSlice({
  name: 'session',
  initialState: { server: null, current: null, accounts: {}, notice: null, clockOffset: 0 },
  reducers: {
    serverChosen(state, { payload }) {
      state.server = payload;
    },
    clockMeasured(state, { payload }) {
      state.clockOffset = payload;
    },
    clockWatched(state, { payload }) {
      state.clockWatch = payload;
    },
    signedIn(state, { payload: { account, server, me } }) {
      const previous = state.accounts[state.current];
      if (previous) state.accounts[state.current] = { server: previous.server, state: 'leaving' };
      state.accounts[account] = { server, state: 'active', me };
      state.current = account;
      state.notice = null;
    },
    profileLoaded(state, { payload: { account, me } }) {
      if (state.current === account) Object.assign(state.accounts[account], { state: 'active', me });
    },
    accessWithdrawn(state, { payload: { account } }) {
      if (state.current === account) state.accounts[account].state = 'deactivated';
    },
    signedOut(state, { payload: { account, expired, deleted, notice = null } }) {
      const { server } = state.accounts[account];
      state.accounts[account] = { server, state: expired ? 'expired' : 'leaving', ...(deleted && { deleted }) };
      if (state.current === account) Object.assign(state, { current: null, notice });
    },
    deviceRemoved(state, { payload: { account } }) {
      if (state.accounts[account]?.state === 'leaving') state.accounts[account].deviceRemoved = true;
    },
    accountClosed: (state, { payload: { account } }) => close(state, account),
  },
  extraReducers: (builder) => builder.addCase(accountErased, (state, { payload }) => close(state, payload.account)),
});

export const {
  accessWithdrawn,
  accountClosed,
  clockMeasured,
  clockWatched,
  deviceRemoved,
  profileLoaded,
  serverChosen,
  signedIn,
  signedOut,
} = session.actions;

export const selectAccount = (state) => state.session.current;
export const selectMe = (state) => state.session.accounts[state.session.current]?.me;

export default session.reducer;
