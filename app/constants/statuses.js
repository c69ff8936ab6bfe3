import { ANSWER_LABELS, FLAG_LABELS, SEVERITY_LABELS, WORDS } from '@prestart/domain';

const look = (label, tone, icon) => ({ label, tone, icon });

/** The word, tone and icon of every state that the app shows, so that none is told by colour alone. */
export const STATUS_LOOKS = Object.freeze({
  prestart: {
    draft: look('Draft', 'neutral', 'create-outline'),
    passed: look('Passed', 'success', 'checkmark-circle'),
    failed: look('Failed', 'warning', 'warning'),
    unfit: look('Unfit', 'error', 'close-circle'),
  },
  shift: {
    active: look('Active', 'accent', 'radio-button-on'),
    ended: look('Ended', 'neutral', 'flag'),
    auto_closed: look('Auto-closed', 'warning', 'timer'),
  },
  defect: {
    open: look('Open', 'warning', 'ellipse-outline'),
    acknowledged: look('Acknowledged', 'info', 'eye'),
    resolved: look('Resolved', 'success', 'checkmark-circle'),
  },
  severity: {
    minor: look(SEVERITY_LABELS.minor, 'info', 'information-circle'),
    major: look(SEVERITY_LABELS.major, 'warning', 'warning'),
    critical: look(SEVERITY_LABELS.critical, 'error', 'hand-left'),
  },
  answer: {
    pass: look(ANSWER_LABELS.pass, 'success', 'checkmark'),
    fail: look(ANSWER_LABELS.fail, 'error', 'close'),
    na: look(ANSWER_LABELS.na, 'neutral', 'remove'),
  },
  condition: {
    fit: look('Fit', 'success', 'checkmark-circle'),
    faulted: look('Faulted', 'warning', 'warning'),
    unfit: look('Unfit', 'error', 'close-circle'),
    in_use: look('In use', 'info', 'person'),
    archived: look('Archived', 'neutral', 'archive'),
  },
  flag: {
    rushed: look(FLAG_LABELS.rushed, 'warning', 'flash'),
    incomplete: look(FLAG_LABELS.incomplete, 'warning', 'help-circle'),
    clock: look(FLAG_LABELS.clock, 'warning', 'time'),
    conflict: look(FLAG_LABELS.conflict, 'error', 'git-compare'),
    unfit_vehicle: look(FLAG_LABELS.unfit_vehicle, 'error', 'hand-left'),
    archived_vehicle: look(FLAG_LABELS.archived_vehicle, 'warning', 'archive'),
    after_deactivation: look(FLAG_LABELS.after_deactivation, 'warning', 'person-remove'),
    location_unavailable: look(FLAG_LABELS.location_unavailable, 'warning', 'location-outline'),
  },
  sync: {
    pending: look('Pending', 'info', 'cloud-upload-outline'),
    attention: look(WORDS.needsAttention, 'error', 'alert-circle'),
    sent: look('Sent', 'success', 'cloud-done-outline'),
    unsaved: look('Not saved', 'error', 'alert-circle'),
  },
  role: {
    owner: look('Owner', 'accent', 'key'),
    admin: look('Admin', 'info', 'shield-checkmark'),
    driver: look('Driver', 'neutral', 'person'),
  },
});

/** A newer server may send a word that this build doesn't know; it shows plainly. */
export const statusLook = (kind, value) =>
  STATUS_LOOKS[kind][value] ?? look(String(value).replace(/_/g, ' '), 'neutral', 'ellipse-outline');

/** States as the options of a FilterRow or Segments. */
export const statusOptions = (kind, values) => values.map((value) => ({ value, label: statusLook(kind, value).label }));
