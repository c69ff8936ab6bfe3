import { createSlice } from '@reduxjs/toolkit';

/** What is true only of this run of the app, and so is never stored. */
const live = createSlice({
  name: 'live',
  initialState: {
    /** Servers that did not answer the last probe, as keys. */
    unreachable: {},
    storageFailed: false,
    /** Ids of pre-starts whose shift waits for the server's word, as keys. */
    starting: {},
    /** Unsent location points as queue entries, one a shift: `{id, kind, account, subject, count, problem}`. */
    tracks: [],
  },
  reducers: {
    reachabilityChanged(state, { payload: { server, reachable } }) {
      if (reachable) delete state.unreachable[server];
      else state.unreachable[server] = true;
    },
    storageChanged(state, { payload: { failed } }) {
      state.storageFailed = failed;
    },
    startingChanged(state, { payload: { prestartId, starting } }) {
      if (starting) state.starting[prestartId] = true;
      else delete state.starting[prestartId];
    },
    tracksCounted(state, { payload: counts }) {
      state.tracks = counts.map(({ account, shift_id, count }) => {
        const id = `points:${shift_id}`;
        return {
          ...state.tracks.find((track) => track.id === id),
          id,
          kind: 'points',
          account,
          subject: shift_id,
          count,
        };
      });
    },
    trackRetryStateChanged(state, { payload: { id, failures, problem } }) {
      const track = state.tracks.find((entry) => entry.id === id);
      if (track) Object.assign(track, { failures, problem });
    },
  },
});

export const { reachabilityChanged, startingChanged, storageChanged, trackRetryStateChanged, tracksCounted } =
  live.actions;

export default live.reducer;
