import { raisedSeverity, trailersOn, WORDS } from '@prestart/domain';
import { useIsFocused } from '@react-navigation/native';

import { SHIFT_FORM } from '../../redux/draftsSlice';
import { formsPutAside } from '../../services/checklist/draftView';
import { showToast } from '../../utils/toast';
import useDraft from '../checklist/useDraft';
import useConnection from '../common/useConnection';
import useRuntime from '../common/useRuntime';
import { useLocalRecords } from '../records/useKnownRecord';
import useFleet from '../vehicles/useFleet';

const NOT_SAVED = { tone: 'error', title: 'Your fault is not saved', message: 'Keep the app open until it is sent.' };
const NOT_A_REPEAT = { repeat_of: undefined, worse: undefined, min_severity: null, item_key: null, item_label: null };

const brief = ({ id, registration, name }) => ({ id, registration, name });

/** A shift's vehicle, and the trailers that are on it. */
const unitsOf = (shift, vehicles) =>
  [shift, ...trailersOn(shift)].map((part) =>
    brief(
      vehicles.find(({ id }) => id === part.vehicle_id) ?? { ...part, id: part.vehicle_id, name: part.vehicle_name },
    ),
  );

function savedToast({ saved, severity }, offline) {
  if (!saved) return NOT_SAVED;
  const message = offline ? WORDS.officeNotTold : 'Sending it to the office.';
  if (severity === 'critical') return { tone: 'error', title: WORDS.vehicleUnfit, message };
  return offline ? { tone: 'warning', title: message } : { title: 'Fault saved', message };
}

/** The fault forms that are part of no check. It stands still under another screen, so that answers don't draw it. */
export function useReportForms() {
  const { faults } = useRuntime();
  const isFocused = useIsFocused();
  const vehicles = useFleet().data?.vehicles ?? [];
  const { forms, openForm } = useDraft(
    (all) => all,
    (before, after) => !isFocused || (before.forms === after.forms && before.openForm === after.openForm),
  );
  const putAside = formsPutAside(forms, openForm).filter((form) => !form.answer_id);
  const formOfShift = (id) => putAside.find((form) => (form.opened_in ?? form.shift_id) === id);
  return {
    vehicles,
    openKey: forms[openForm] && !forms[openForm].answer_id ? openForm : null,
    putAside,
    formOfShift,
    reopen: (key) => faults.open(key),
    openOnVehicle: (vehicle) => faults.open(`vehicle ${vehicle.id}`, { vehicle: brief(vehicle) }),

    /** With trailers, the sheet asks which unit. A form from an earlier shift is about other vehicles, so it stays aside. */
    openOnShift(shift) {
      const units = unitsOf(shift, vehicles);
      faults.open(formOfShift(shift.id)?.key ?? `${SHIFT_FORM} ${shift.id}`, {
        shift_id: shift.id,
        vehicle: units.length > 1 ? null : units[0],
      });
    },
  };
}

/** An open form that is part of no check: which vehicle it is on, and what is already known to be wrong with that. */
export function useReportSheet(formKey) {
  const { faults } = useRuntime();
  const { offline } = useConnection();
  const vehicles = useFleet().data?.vehicles ?? [];
  const form = useDraft(({ forms }) => forms[formKey]) ?? {};
  const shift = useLocalRecords().shifts.find(({ id }) => id === (form.opened_in ?? form.shift_id));
  const units = shift ? unitsOf(shift, vehicles) : [];
  const onSaved = (result) => showToast(savedToast(result, offline));

  return {
    form,
    units,
    vehicles,
    onSaved,
    close: faults.setAside,
    knownFaults: vehicles.find(({ id }) => id === form.vehicle?.id)?.faults ?? [],

    chooseVehicle(vehicle) {
      if (vehicle.id === form.vehicle?.id) return;
      const shift_id = units.some(({ id }) => id === vehicle.id) ? shift.id : null;
      faults.edit(formKey, { ...NOT_A_REPEAT, vehicle: brief(vehicle), shift_id, opened_in: shift?.id });
    },

    async stillThere(known) {
      faults.setAside();
      onSaved(await faults.stillThere(known, { vehicle: form.vehicle, shift_id: form.shift_id }));
    },

    /** Makes the form a Worse report of a known fault, or a new fault again. */
    toggleWorse({ id, severity, description, item_key, item_label }) {
      if (form.repeat_of === id) {
        return faults.edit(formKey, { ...NOT_A_REPEAT, ...(form.description === description && { description: '' }) });
      }
      const isAllowed = raisedSeverity({ min_severity: severity }, form.severity) === form.severity;
      return faults.edit(formKey, {
        repeat_of: id,
        worse: true,
        min_severity: severity,
        item_key,
        item_label,
        severity: isAllowed ? form.severity : null,
        description: form.description || description,
      });
    },
  };
}
