// A driver's usual steps, for scenarios.

/** The four items of `world.api.fleet()`'s checklist. */
export const ITEMS = ['Brakes', 'Lights', 'Tyres', 'Mirrors'];

/** A new phone at Driver Home, once it holds the vehicles and checklists. */
export async function driverPhone(world, driver, options) {
  const phone = await world.phone(options);
  await signInToDrive(phone, driver);
  return phone;
}

export async function signInToDrive(phone, driver) {
  await phone.signIn(driver.phone);
  await phone.see(/^Vehicles and faults updated/);
  await phone.untilListening();
}

/** From Driver Home to the checklist's first section. */
export async function beginCheck(phone, { registration = 'ABC123', odometer = 1000 } = {}) {
  await phone.tap('Start pre-start');
  await phone.tap(registration);
  await phone.fill('Odometer', odometer);
  await phone.tap('Continue');
  await phone.see('Progress');
}

export async function pass(phone, ...labels) {
  for (const label of labels) await phone.tap(`${label}: Pass`);
}

/** Fills in the open fault sheet without saving it. */
export async function describeFault(phone, { severity, description, photos = 0 }) {
  await phone.tap(severity);
  await phone.fill('Description', description);
  for (let taken = 1; taken <= photos; taken += 1) {
    await phone.pickPhoto('Take photo');
    await phone.see(`Photo ${taken}`);
  }
}

export async function fail(phone, label, fault) {
  await phone.tap(`${label}: Fail`);
  await describeFault(phone, fault);
  await phone.tap('Save fault');
  await phone.notSee('Save fault');
}

/** A clean check of the usual four items, up to its outcome. */
export async function cleanCheck(phone, options) {
  await beginCheck(phone, options);
  await pass(phone, ...ITEMS);
  await phone.tap('Submit');
}

export async function endShift(phone, odometer) {
  await phone.tap('End shift');
  await phone.fill('End odometer', odometer);
  await phone.tap('End shift');
  await phone.tap('End shift now');
  await phone.see('Start pre-start');
}
