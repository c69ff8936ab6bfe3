import { startReadingSchema, templateFor } from '@prestart/domain';
import { shallowEqual } from 'react-redux';

import useDraft from './useDraft';
import { selectDrafts } from '../../redux/draftsSlice';
import { hasMeter, meterRowId, offChecklist, savedFaults, unfitUnits } from '../../services/checklist/draftView';
import { counted } from '../../utils/counted';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import useFleet from '../vehicles/useFleet';

/** What a driver reads before a unit's first item. `vehicle` is the fleet's, and undefined once it is archived. */
export function useUnitOpening(unit, vehicle) {
  const { isAged, isTruck } = useDraft(
    ({ draft }) => ({ isAged: draft?.aged, isTruck: draft?.id === unit.id }),
    shallowEqual,
  );
  return {
    isAged,
    isTruck,
    meterRow: hasMeter(unit.vehicle) && meterRowId(unit),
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
  const { data: fleet } = useFleet();
  const confirm = useConfirm();
  const units = useDraft(({ draft }) => draft?.units) ?? [];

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

  const trailers = (fleet?.vehicles ?? [])
    .filter(({ id, towed }) => towed && !units.some(({ vehicle }) => vehicle.id === id))
    .map((vehicle) => ({ vehicle, template: templateFor(fleet.templates, vehicle.type) }))
    .filter(({ vehicle, template }) => template && vehicle.condition !== 'unfit');

  return {
    trailers,
    leave: async () => (await agrees('Leave it behind')) && checklist.leaveBehind(unit.id),
    take: async (trailer) =>
      (await agrees(`Take ${trailer.vehicle.registration}`)) && checklist.addTrailer(trailer, unit?.id),
  };
}
