import { templateFor } from '@prestart/domain';

import { selectDrafts, SHIFT_FORM } from '../../redux/draftsSlice';
import { selectActiveShift, selectLocalRecords } from '../../redux/selectors';
import { selectAccount } from '../../redux/sessionSlice';
import { itemsOf } from '../../services/checklist/draftView';
import { templatesQuery, VEHICLES_KEY } from '../../services/reads/fleetQueries';
import { fleetView } from '../../services/reads/fleetView';

// What a driver does on a bare phone, through the same calls that the screens make.

export const draftsOf = (phone) => selectDrafts(phone.state());
export const shiftOf = (phone) => selectActiveShift(phone.state());
export const recordsOf = (phone) => selectLocalRecords(phone.state());
export const recordOf = (phone, id) => recordsOf(phone).prestarts.find((prestart) => prestart.id === id);

/** The vehicles as the picker would show them, or undefined if the phone has never loaded them. */
export function vehiclesOn(phone) {
  const snapshot = phone.app.queryClient.getQueryData(VEHICLES_KEY);
  return snapshot && fleetView(snapshot, phone.state().localRecords, selectAccount(phone.state()));
}

export const templatesOn = (phone) => phone.app.queryClient.getQueryData(templatesQuery({}).queryKey);

/** A vehicle with its checklist: by default, the first that is no trailer. */
function unitOn(phone, vehicleId) {
  const vehicle = vehiclesOn(phone).find(({ id, towed }) => (vehicleId ? id === vehicleId : !towed));
  return { vehicle, template: templateFor(templatesOn(phone), vehicle.type) };
}

/** With `joins`, a run of only the trailers. */
export function beginCheck(phone, { vehicleId, odometer = 1000, trailerIds = [], joins } = {}) {
  const trailers = trailerIds.map((id) => unitOn(phone, id));
  return phone.app.checklist.begin({ ...unitOn(phone, vehicleId), odometer, trailers, joins });
}

/** An item of the run. Its `id` is its answer's, and the key of a form for a new fault on it. */
export const itemOf = (phone, label, vehicleId) =>
  itemsOf(draftsOf(phone).draft).find((item) => item.label === label && (!vehicleId || item.vehicle.id === vehicleId));

export async function typeFault(phone, key, { photos = 0, ...fields }) {
  const { faults } = phone.app;
  faults.open(key, key === SHIFT_FORM ? { shift_id: shiftOf(phone).id } : {});
  faults.edit(key, { description: 'Needs a look', ...fields });
  if (photos > 0)
    await faults.addPhotos(key, async (limit) => Array.from({ length: Math.min(photos, limit) }, phone.takePhoto));
}

export async function saveFault(phone, key, fault) {
  await typeFault(phone, key, fault);
  return phone.app.faults.save(key);
}

/** Passes every unanswered item but those in `faults`: `{Mirrors: {severity, description, photos}}`. */
export async function answerAll(phone, faults = {}) {
  for (const item of itemsOf(draftsOf(phone).draft)) {
    if (faults[item.label]) await saveFault(phone, item.id, faults[item.label]);
    else if (!draftsOf(phone).draft.answers[item.id]) phone.app.checklist.answer(item.id, 'pass');
  }
}

/** A whole pre-start. Resolves with its local record once the shift has been decided. */
export async function doCheck(phone, { faults, ...begin } = {}) {
  await beginCheck(phone, begin);
  await answerAll(phone, faults);
  const { id, settled } = await phone.app.checklist.submit({ locationAvailable: true });
  await settled;
  return recordOf(phone, id);
}
