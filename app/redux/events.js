import { createAction } from '@reduxjs/toolkit';

// Things that change several slices at once. The store is saved as one value, so each is all or nothing on disk.

/** A driver did something: `{account, items, prestart?, shift?, defects?, closesUnit?, closesForm?}`. */
export const workRecorded = createAction('workRecorded');

/** The server stored an item: `{item, at, prestart?, shift?, defects?}`, each record as the server gave it. */
export const itemSent = createAction('itemSent');

/** The server has lost work that it had stored, which is unsent again: `{items, prestarts, shifts, defects}`. */
export const workRequeued = createAction('workRequeued');

/** Faults go on their own, since the records that held them were refused: `{items}`. */
export const faultsDetached = createAction('faultsDetached');

/** The driver gave up on refused items: `{items}`. */
export const itemsDiscarded = createAction('itemsDiscarded');

/** A member's account is gone from the server, and everything of theirs leaves the phone: `{account, keepsCriticals?}`. */
export const accountErased = createAction('accountErased');
