import { isAnyOf } from '@reduxjs/toolkit';

import { draftDiscarded, faultSaved } from './draftsSlice';
import { accountErased, itemsDiscarded, workRecorded } from './events';
import { signedIn, signedOut } from './sessionSlice';

/** What a person relies on once they see it. A Pass or a typed letter is drawn at once, and saved just after. */
const mustBeSavedFirst = isAnyOf(
  workRecorded,
  faultSaved,
  draftDiscarded,
  itemsDiscarded,
  signedIn,
  signedOut,
  accountErased,
);

/** True, for screens only, while they are held at an earlier state. */
export const selectIsHeld = (state) => state.isHeld === true;

/**
 * Holds screens at the state before such a change until it is on disk, or has failed to get there, so that a battery
 * which dies can't undo what the screen had shown as done.
 * @param {() => Promise} save
 */
export function createScreenHold(save) {
  /** The state before each change that is not yet saved, oldest first. Saves end in that order. */
  const held = [];

  return {
    middleware: (store) => (next) => (action) => {
      if (!mustBeSavedFirst(action)) return next(action);
      held.push({ ...store.getState(), isHeld: true });
      try {
        return next(action);
      } finally {
        save().finally(() => {
          held.shift();
          store.dispatch({ type: 'screensReleased' });
        });
      }
    },

    /** The store as screens see it. */
    viewOf: (store) => ({ ...store, getState: () => held[0] ?? store.getState() }),
  };
}
