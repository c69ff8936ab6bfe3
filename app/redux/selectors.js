import { isUnderWay } from '@prestart/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from './sessionSlice';

/** How far a record has got: `sent`, `pending`, `attention`, or `unsaved` when it is only in memory. */
function syncOf(items, storageFailed) {
  if (items.length === 0) return 'sent';
  if (storageFailed) return 'unsaved';
  return items.some((item) => item.problem) ? 'attention' : 'pending';
}

const newestFirst = (field) => (a, b) => Date.parse(b[field]) - Date.parse(a[field]);

export const selectMyItems = createSelector([(state) => state.outbox, selectAccount], (items, account) =>
  items.filter((item) => item.account === account),
);

/**
 * The signed-in member's records on this phone, newest first, in the API's detail shapes. Each has `sync`. A defect's
 * `sync` says whether the office has the fault; `photos_pending` counts its photos apart, and `photo_paths` holds
 * kept names. A pre-start has `starting` while its shift waits for the server's word.
 */
export const selectLocalRecords = createSelector(
  [
    (state) => state.localRecords,
    selectMyItems,
    selectAccount,
    (state) => state.live.storageFailed,
    (state) => state.live.starting,
  ],
  (localRecords, items, account, storageFailed, starting) => {
    const mine = (table) => Object.values(table).filter((entry) => entry.account === account);
    const about = (subject, ...kinds) => items.filter((item) => item.subject === subject && kinds.includes(item.kind));

    const defects = mine(localRecords.defects).map((defect) => ({
      ...defect,
      photo_paths: defect.kept_photos,
      photos_pending: about(defect.id, 'photo').length,
      sync: syncOf(
        defect.sent_at ? [] : [...about(defect.id, 'fault'), ...about(defect.prestart_id, 'prestart')],
        storageFailed,
      ),
    }));
    const shifts = mine(localRecords.shifts).map((shift) => ({
      ...shift,
      defects: defects.filter((defect) => defect.shift_id === shift.id && !defect.item_id),
      sync: syncOf(
        items.filter((item) => item.subject === shift.id),
        storageFailed,
      ),
    }));
    const prestarts = mine(localRecords.prestarts).map((prestart) => ({
      ...prestart,
      defects: defects.filter((defect) => defect.prestart_id === prestart.id && defect.item_id),
      shift: shifts.find((shift) => shift.prestart_id === prestart.id) ?? null,
      starting: starting[prestart.id] ?? false,
      sync: syncOf(about(prestart.id, 'prestart'), storageFailed),
    }));
    return {
      prestarts: prestarts.sort(newestFirst('submitted_at')),
      shifts: shifts.sort(newestFirst('start_at')),
      defects: defects.sort(newestFirst('created_at')),
    };
  },
);

export const selectActiveShift = (state) => selectLocalRecords(state).shifts.find(isUnderWay) ?? null;
