import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { beginCheck, describeFault, driverPhone } from '../support/driving.js';
import { atDefect, BRAKES, officePhone, reportFault } from '../support/office.js';

const TYRE = { Tyres: { severity: 'minor', description: 'Tread looks low' } };

scenario.everywhere("a Minor goes through regrade, note and repair to the next driver's check", async (world) => {
  const fleet = await world.api.fleet();
  await reportFault(world, fleet, TYRE);
  const office = await atDefect(world, fleet.owner, 'Tread looks low');

  await office.tap('Change severity');
  await office.tap('Critical');
  await office.see('ABC123 will be unfit to drive at once.');
  await office.tap('Save severity');
  await office.see('Reason is required.');
  await office.fill('Reason', 'Cords are showing');
  await office.tap('Save severity');
  await office.see('ABC123 is unfit to drive');
  await office.see(/^Reported as Minor by Sam Lee/);
  await office.notSee('Defer');

  await office.tap('Add note');
  await office.fill('Note', 'Tyre ordered');
  await office.pickPhoto('Choose photo');
  await office.see('Photo 1');
  await office.tap('Save note');
  await office.see(/^Photo 1 of step/);

  await office.tap('Resolve');
  await office.fill('Resolution note', 'Fitted a new tyre');
  await office.fill('Work done by (optional)', 'Bo’s Tyres');
  await office.fill('Job number (optional)', 'J-41');
  await office.tap('Mark resolved');
  await office.see('Work done by Bo’s Tyres · Job J-41');
  const steps = ['Changed to Critical', 'Cords are showing', 'Note', 'Tyre ordered', 'Resolved: Repaired'];
  assert.deepEqual(
    (await office.texts()).filter((text) => steps.includes(text)),
    steps,
  );

  const next = await driverPhone(world, await world.api.member(fleet.owner, { name: 'Kim Wu' }));
  await beginCheck(next);
  await next.see(/^Repaired · /);
  await next.see('Fitted a new tyre');
});

scenario('Worse that arrives behind an open sheet must be read before the fault is resolved', async (world) => {
  const fleet = await world.api.fleet();
  const first = await reportFault(world, fleet, TYRE);
  const worse = (severity, description) =>
    reportFault(world, fleet, { Tyres: { severity, description, repeat_of: first.id, worse: true } });
  const office = await atDefect(world, fleet.owner, 'Tread looks low');
  await office.tap('Resolve');
  await office.fill('Resolution note', 'Looks fine');

  await worse('critical', 'Tyre has burst');
  await office.see('This fault has changed');
  await office.see('Reported worse, as Critical · Sam Lee');
  assert.equal(await office.isDisabled('Mark resolved'), true);
  assert.equal(await office.valueOf('Resolution note'), 'Looks fine');

  await office.tap('I have read this');
  await office.fill('Resolution note', 'New tyre');
  await office.tap('Mark resolved');
  await office.see('Resolved by Olive Park');
});

scenario('an admin whose screen has not heard of Worse is refused, and told what is new', async (world) => {
  const fleet = await world.api.fleet();
  const first = await reportFault(world, fleet, TYRE);
  const office = await atDefect(world, fleet.owner, 'Tread looks low');
  await office.tap('Resolve');
  await office.fill('Resolution note', 'Looks fine');
  await office.untilIdle();

  office.link.refuse(/^GET /, { status: 503, message: 'Busy' });
  await reportFault(world, fleet, { Tyres: { severity: 'critical', description: 'Burst', repeat_of: first.id } });
  await office.tap('Mark resolved');
  await office.see('This fault has changed since you saw it. It is now Critical: Burst');
  assert.equal((await fleet.owner.get(`/defects/${first.id}`)).status, 'open');
});

scenario(
  'a deferral and a duplicate show in the workshop’s list, and a driver never reads "Repaired"',
  async (world) => {
    const fleet = await world.api.fleet();
    await reportFault(world, fleet, TYRE);
    await reportFault(world, fleet, { Tyres: { severity: 'major', description: 'Worn tyre' } });
    const dirt = await reportFault(world, fleet, { Lights: { severity: 'minor', description: 'Dim' } });
    const asIs = { status: 'resolved', outcome: 'no_repair_needed', resolution_note: 'Only dirt' };
    await fleet.owner.patch(`/defects/${dirt.id}`, asIs);
    await reportFault(world, fleet, { Mirrors: { severity: 'minor', description: 'Chipped' } });

    const office = await atDefect(world, fleet.owner, 'Worn tyre');
    await office.tap('Resolve');
    await office.tap('Duplicate');
    await office.fill('Resolution note', 'Same tyre');
    await office.tap('Mark resolved');
    await office.see('Choose the fault that this one repeats.');
    await office.tap(/^Tread looks low/);
    await office.tap('Mark resolved');
    await office.tap(/^Duplicate of: Tread looks low/);

    await office.tap('Defer');
    await office.tap('1 week');
    await office.fill('Reason', 'Booked in');
    await office.tap('Defer fault');
    await office.see('Booked in', { times: 2 });
    await office.back();
    await office.back();
    await office.tap('Dashboard');
    await office.see('Open defects: 1');
    await office.tap('Unresolved faults: 2');
    await office.see(/^Defect · Worn tyre.*just now, Major, Acknowledged, Deferred to /);
    const rows = ['Worn tyre', 'Chipped'];
    assert.deepEqual(
      (await office.texts()).filter((text) => rows.includes(text)),
      rows,
    );

    const driver = await driverPhone(world, fleet.driver);
    await beginCheck(driver);
    await driver.see(/Deferred until .*: Booked in/);
    await driver.see(/^No repair needed · /);
    await driver.notSee(/Repaired/);
  },
);

scenario('photos that could not be sent with a note wait on the page until they are', async (world) => {
  const fleet = await world.api.fleet();
  await reportFault(world, fleet, TYRE);
  const office = await atDefect(world, fleet.owner, 'Tread looks low');
  await office.tap('Add note');
  await office.fill('Note', 'See the wear');
  await office.pickPhoto('Choose photo');
  await office.see('Photo 1');
  office.link.refuse(/^POST .*photos$/, { status: 503, message: 'Busy' });
  await office.tap('Save note');
  await office.see('1 photo not sent');
  office.link.refuse(null);
  await office.tap('Send photos again');
  await office.see(/^Photo 1 of step/);
  await office.notSee('1 photo not sent');
});

scenario('a vehicle’s page has its condition, last check and history, or says that it has none', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.vehicle(fleet.owner, { registration: 'VAN456' });
  const fixed = await reportFault(world, fleet, TYRE);
  await fleet.owner.patch(`/defects/${fixed.id}`, { status: 'resolved', resolution_note: 'New tyre' });
  await reportFault(world, fleet, BRAKES);

  const office = await officePhone(world, fleet.owner);
  await office.see('1 never checked');
  await office.tap(/^Vehicle · VAN456.*Never checked/);
  await office.see('None yet');
  await office.notSee('Fit');
  await office.tap('Report a fault');
  await describeFault(office, { severity: 'Major', description: 'Door will not lock' });
  await office.tap('Report fault');
  await office.see(/^Defect · Door will not lock/);
  await office.back();
  await office.tap(/^Vehicle · ABC123/);
  for (const text of ['Unfit to drive', 'Checked by', 'Sam Lee', /^Defect · No brakes/, /^Defect · Tread.*Resolved/]) {
    await office.see(text);
  }
  await office.tap('See its resolved faults');
  await office.see('Vehicle: ABC123');
});
