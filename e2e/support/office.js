// An admin's usual steps, for scenarios.

export const MIRROR = { Mirrors: { severity: 'major', description: 'Left mirror cracked' } };
export const BRAKES = { Brakes: { severity: 'critical', description: 'No brakes' } };

/** A new phone at the Dashboard, once it has loaded and is listening for alerts. */
export async function officePhone(world, admin, options) {
  const phone = await world.phone(options);
  await phone.signIn(admin.phone);
  await phone.see(/^Active shifts/);
  await phone.untilListening();
  return phone;
}

export async function openList(phone, list) {
  await phone.tap('Records');
  await phone.tap(list);
}

/** A new phone at the fault with this description. */
export async function atDefect(world, admin, description) {
  const phone = await officePhone(world, admin);
  await openList(phone, 'Defects');
  await phone.tap(new RegExp(`^Defect · ${description}`));
  return phone;
}

/** Waits for the list to hold exactly this many rows of a kind: Shift, Pre-start or Defect. */
export const seeRows = (phone, noun, times) => phone.see(new RegExp(`^${noun} · `), { times });

/** How many times a fault's alert was confirmed as having reached an admin's device. */
export async function receiptsOf(admin, defect) {
  const { timeline } = await admin.get(`/defects/${defect.id}`);
  return timeline.filter(({ step, detail }) => step === 'delivered' && detail === 'app').length;
}

/** Reports a fault with no shift, so that it raises one alert and no other. */
export async function reportFault(world, fleet, faults = MIRROR) {
  return (await world.api.prestart(fleet, { faults, shift: false })).defects[0];
}

/** Has so many new drivers each start a shift on a new vehicle: Driver 1 on T101, and so on after `before` of them. */
export async function startShifts({ api }, fleet, count, before = 0) {
  for (let number = before + 1; number <= before + count; number += 1) {
    const driver = await api.member(fleet.owner, { name: `Driver ${number}` });
    await api.prestart({
      ...fleet,
      driver,
      vehicle: await api.vehicle(fleet.owner, { registration: `T${100 + number}` }),
    });
  }
}
