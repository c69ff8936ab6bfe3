import { shiftAlertWords } from '#domain';

const toAdmins = { toggles: ['notify_shift'], admins: shiftAlertWords };

const shiftClosed = ({ registration, by_name, reason }) => ({
  kind: 'shift_closed',
  title: 'Your shift was closed',
  body: by_name
    ? `${by_name} ended your shift on ${registration}${reason ? `: ${reason}` : ''}`
    : `Your shift on ${registration} was closed after 16 hours`,
});

const clash = ({ registration }) => ({
  kind: 'shift_conflict',
  title: 'Shifts clash',
  body: `Your shift on ${registration} overlaps another. It is recorded; contact admin.`,
});

const clashCleared = ({ registration, still_clashes }) => ({
  kind: 'shift_conflict_cleared',
  title: 'Clash cleared',
  body: still_clashes
    ? `One clash on your shift on ${registration} has cleared, but it still overlaps another.`
    : `Your shift on ${registration} did not overlap another after all.`,
});

const setOffUnfit = ({ registration, still_driving }) => ({
  title: `Vehicle unfit: ${registration}`,
  body: still_driving
    ? 'It had a Critical fault when you set off with it. Stop when it is safe and contact admin.'
    : 'It had a Critical fault when you set off with it. The office has been told.',
});

const MOST_LISTED = 60;

function checksMissing({ missing, due_count, time }) {
  const others = missing.length - MOST_LISTED;
  const listed = `${missing.slice(0, MOST_LISTED).join(', ')}${others > 0 ? ` and ${others} more` : ''}`;
  return {
    title: `Not checked: ${missing.length} of ${due_count} due`,
    body: `No pre-start received by ${time}: ${listed}`,
  };
}

/** The kinds of alert that shifts cause, as kinds.js describes them. Admins hear of a clash once, from one side. */
export const SHIFT_KINDS = {
  shift_start: toAdmins,
  shift_end: toAdmins,
  auto_close: { ...toAdmins, member: shiftClosed },
  shift_closed: { member: shiftClosed },
  shift_conflict: { ...toAdmins, member: clash },
  shift_conflict_other_side: { member: clash },
  shift_conflict_cleared: { ...toAdmins, member: clashCleared },
  shift_conflict_cleared_other_side: { member: clashCleared },
  shift_unfit_vehicle: { ...toAdmins, toggles: ['notify_shift', 'notify_fault'], member: setOffUnfit },
  shift_archived_vehicle: toAdmins,
  checks_missing: { toggles: ['notify_shift', 'notify_fault'], admins: checksMissing },
};
