import { hasMeter, isTowing, startReadingSchema } from '@prestart/domain';
import { shallowEqual, useSelector } from 'react-redux';

import useDraft from './useDraft';
import { selectDrafts } from '../../redux/draftsSlice';
import { selectActiveShift } from '../../redux/selectors';
import { meterRowId, offChecklist, savedFaults, unfitUnits } from '../../services/checklist/draftView';
import { counted } from '../../utils/counted';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import { useTrailerChoices } from '../vehicles/useFleet';

/** What a driver reads before a unit's first item. `vehicle` is the fleet's, and undefined once it is archived. */
export function useUnitOpening(unit, vehicle) {
  const { isAged, isTruck, shiftId } = useDraft(
    ({ draft }) => ({ isAged: draft?.aged, isTruck: draft?.id === unit.id, shiftId: draft?.joins?.shift_id }),
    shallowEqual,
  );
  const isShiftOver = useSelector((state) => Boolean(shiftId) && selectActiveShift(state)?.id !== shiftId);
  return {
    isAged,
    isTruck,
    isShiftOver,
    meterRow: hasMeter(unit.vehicle.meter) && meterRowId(unit),
    otherFaults: offChecklist(vehicle?.faults ?? [], unit.template.items),
    otherRepairs: offChecklist(unit.repairs, unit.template.items),
  };
}

export function useMeterForm(unit, onSaved) {
  const { checklist } = useRuntime();
  return useForm({
    initialValues: { odometer: String(unit.odometer ?? '') },
    schema: startReadingSchema(unit.vehicle.meter),
    onSubmit({ odometer }) {
      checklist.setOdometer(unit.id, odometer);
      onSaved();
    },
  });
}

export const useLeftBehind = () => useDraft(({ draft }) => draft?.left_behind);

/** Leaving a run's trailer behind, and taking another. A trailer's faults go to the office either way. */
export function useTrailerChange(unit) {
  const { checklist, store } = useRuntime();
  const choices = useTrailerChoices();
  const confirm = useConfirm();
  const units = useDraft(({ draft }) => draft?.units) ?? [];
  const onShift = useSelector((state) => selectDrafts(state).draft?.joins && selectActiveShift(state));
  const isTaken = (id) => units.some(({ vehicle }) => vehicle.id === id) || (onShift && isTowing(onShift, id));

  async function agrees(confirmLabel) {
    const { draft } = selectDrafts(store.getState());
    if (!unit || unfitUnits(draft).includes(unit)) return true;
    const faults = savedFaults(draft, unit).length;
    return confirm({
      title: `Leave ${unit.vehicle.registration} behind?`,
      message: `Its check is not kept.${faults > 0 ? ` The office will get its ${counted(faults, 'fault')}.` : ''}`,
      confirmLabel,
      cancelLabel: 'Keep it',
    });
  }

  return {
    choices: choices.filter(({ vehicle }) => !isTaken(vehicle.id)),
    leave: async () => (await agrees('Leave it behind')) && checklist.leaveBehind(unit.id),
    take: async (trailer) =>
      (await agrees(`Take ${trailer.vehicle.registration}`)) && checklist.addTrailer(trailer, unit?.id),
  };
}
