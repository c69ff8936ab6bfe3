const BLANK = { description: '', severity: null, photos: [] };

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, change(value)]));

function shiftForm(form, shifts) {
  const { vehicle_id: id, registration, vehicle_name: name } = shifts[form.shift_id] ?? {};
  return { ...form, vehicle: id ? { id, registration, name } : null, opened_as: BLANK };
}

function itemForm(form, saved, place) {
  // Only Worse ever opened the sheet on a known fault.
  return { ...form, ...place, client_id: saved?.client_id, worse: form.repeat_of && true, opened_as: saved ?? BLANK };
}

function asRun({ draft: old, forms: oldForms, openForm: oldOpen }, shifts) {
  const forms = oldForms.shift ? { shift: shiftForm(oldForms.shift, shifts) } : {};
  let openForm = oldOpen === 'shift' ? oldOpen : null;
  if (!old) return { draft: null, forms, openForm };

  const { vehicle, template, odometer, repairs, answers: oldAnswers, spent_ms, ...kept } = old;
  const answers = {};
  for (const item of template.items) {
    const id = `${vehicle.id}:${item.key}`;
    const { value, fault } = oldAnswers[item.id] ?? {};
    if (value) answers[id] = { value, ...(fault && { faults: [fault] }) };
    const form = oldForms[item.id];
    if (!form) continue;
    const slot = form.repeat_of ?? fault?.client_id;
    const key = slot ? `${id} ${slot}` : id;
    forms[key] = itemForm(form, fault, { vehicle, answer_id: id, item_key: item.key, item_label: item.label });
    if (oldOpen === item.id) openForm = key;
  }
  const units = [{ id: old.id, vehicle, template, odometer, repairs }];
  const draft = { ...kept, units, answers, inputs: {}, spent_ms: { [vehicle.id]: spent_ms }, left_behind: [] };
  return { draft, forms, openForm };
}

/** Version 2 makes a draft a run of units, gives an answer a list of faults, and has each form name its own place. */
export const draftsAsRuns = (state) => ({
  ...state,
  drafts: mapValues(state.drafts, (drafts) => asRun(drafts, state.localRecords.shifts)),
});
