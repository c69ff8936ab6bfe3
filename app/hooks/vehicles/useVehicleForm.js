import { soundsTowed, templateFor, vehicleSchema, STARTER_CHECKLISTS, typeKey } from '@prestart/domain';

import { useMemo, useState } from 'react';
import { RESOURCE } from '../../constants/resources';
import { changeVehicle, createVehicle } from '../../services/api/vehicles.service';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useLeaveGuard from '../common/useLeaveGuard';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';
import { useAllTemplates, useAllVehicles } from '../setup/useSetupReads';

const RELOADS = { invalidates: [RESOURCE.vehicles, RESOURCE.dashboard] };

async function addVehicle(api, client_id, values) {
  const stored = await createVehicle(api, { ...values, client_id });
  // A retry gets back what the first try stored, which misses anything corrected since.
  const current = Object.keys(values).every((field) => stored[field] === values[field]);
  return current ? stored : changeVehicle(api, stored.id, values);
}

/** What the fleet's other driven vehicles read, if they agree. Otherwise no unit is chosen for the admin. */
function usualMeterOf(vehicles) {
  const meters = new Set(vehicles.filter(({ towed, meter }) => !towed && meter).map(({ meter }) => meter));
  return meters.size === 1 ? [...meters][0] : null;
}

/** Adds a vehicle, or edits, archives and restores the one given, which may be reloaded meanwhile. */
export default function useVehicleForm(vehicle) {
  const clientId = useClientId();
  const confirm = useConfirm();
  const templates = useAllTemplates().data;
  const vehicles = useAllVehicles().data ?? [];
  const usualMeter = usualMeterOf(vehicles);
  const [followsType, setFollowsType] = useState(!vehicle);
  const [initialValues] = useState({
    registration: vehicle?.registration ?? '',
    name: vehicle?.name ?? '',
    type: vehicle?.type ?? '',
    towed: vehicle?.towed ?? false,
    meter: vehicle ? vehicle.meter : usualMeter,
  });
  // Only edited fields are sent, so that another admin's edits to the rest hold. One that was sent once always is,
  // since a save with no answer may have landed.
  const [edited] = useState(() => new Set());
  function write(api, values) {
    if (!vehicle) return addVehicle(api, clientId, values);
    for (const field of Object.keys(values)) if (values[field] !== initialValues[field]) edited.add(field);
    return changeVehicle(api, vehicle.id, Object.fromEntries([...edited].map((field) => [field, values[field]])));
  }
  const saving = useRemoteAction(write, RELOADS);
  const archiving = useRemoteAction(write, RELOADS);

  const form = useForm({
    initialValues,
    schema: vehicleSchema,
    async onSubmit(values) {
      const { registration } = await saving.mutateAsync(values);
      finish(`${registration} saved`);
    },
  });
  const leave = useLeaveGuard(form.dirty);

  function finish(title) {
    showToast({ title });
    leave();
  }

  async function setArchived(archived) {
    const question = {
      title: `Archive ${vehicle.registration}?`,
      message: 'Drivers can no longer pick it. Its records stay, and you can restore it.',
      confirmLabel: 'Archive',
      destructive: true,
    };
    if (archived && !(await confirm(question))) return;
    const done = () => finish(`${vehicle.registration} ${archived ? 'archived' : 'restored'}`);
    archiving.mutate({ ...form.values, archived }, { onSuccess: done, onError: showFailure });
  }

  /** A trailer seldom has a meter. */
  function towedValues(towed) {
    const drivenMeter = initialValues.towed ? usualMeter : initialValues.meter;
    const towedMeter = initialValues.towed ? initialValues.meter : 'none';
    return { towed, meter: towed ? towedMeter : drivenMeter };
  }

  return {
    form,
    checklist: templates && templateFor(templates, form.values.type),
    setTowed(towed) {
      setFollowsType(false);
      form.setValues({ ...form.values, ...towedValues(towed) });
    },
    /** A new vehicle is towed if its type sounds so, until the admin says otherwise. */
    setType(type) {
      const towed = soundsTowed(type.trim());
      form.setValues({ ...form.values, type, ...(followsType && towed !== form.values.towed && towedValues(towed)) });
    },
    setArchived,
    archiving: archiving.isPending,
  };
}

const MOST_OFFERED = 12;

/** Types to offer: the company's own and then the starters', each once, so that vehicles and checklists agree. */
export function useVehicleTypes() {
  const vehicles = useAllVehicles().data;
  const templates = useAllTemplates().data;
  return useMemo(() => {
    const used = (vehicles ?? []).filter((vehicle) => !vehicle.archived).map((vehicle) => vehicle.type);
    const covered = [...(templates ?? []), ...STARTER_CHECKLISTS].map((template) => template.vehicle_type);
    const byKey = new Map([...used, ...covered].filter(Boolean).map((type) => [typeKey(type), type]));
    return [...byKey.values()].slice(0, MOST_OFFERED);
  }, [vehicles, templates]);
}
