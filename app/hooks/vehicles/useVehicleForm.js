import { templateFor, vehicleSchema, STARTER_CHECKLISTS, typeKey } from '@prestart/domain';

import { useMemo } from 'react';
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
  const current = Object.keys(values).every((field) => (stored[field] ?? '') === values[field]);
  return current ? stored : changeVehicle(api, stored.id, values);
}

/** Adds a vehicle, or edits, archives and restores the one given. */
export default function useVehicleForm(vehicle) {
  const clientId = useClientId();
  const confirm = useConfirm();
  const templates = useAllTemplates().data;
  const write = (api, values) => (vehicle ? changeVehicle(api, vehicle.id, values) : addVehicle(api, clientId, values));
  const saving = useRemoteAction(write, RELOADS);
  const archiving = useRemoteAction(write, RELOADS);

  const form = useForm({
    initialValues: { registration: vehicle?.registration ?? '', name: vehicle?.name ?? '', type: vehicle?.type ?? '' },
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
    archiving.mutate({ ...(form.dirty && form.values), archived }, { onSuccess: done, onError: showFailure });
  }

  return {
    form,
    checklist: templates && templateFor(templates, form.values.type),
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
