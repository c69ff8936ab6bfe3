import assert from 'node:assert/strict';

import { HOUR } from '@prestart/domain';

import { scenario } from '#scenario';

import { describeFault, driverPhone, endShift, ITEMS, pass } from '../support/driving.js';
import { officePhone } from '../support/office.js';
import { fleetWithTrailers, passTrailer, startTowing } from '../support/trailers.js';

scenario(
  "a trailer's Critical stops the next driver taking that trailer, not the truck, until its repair",
  async (world) => {
    const fleet = await fleetWithTrailers(world.api);
    await startTowing(world.api, fleet, fleet.trailers.slice(0, 1));
    await world.advance(HOUR);
    const office = await officePhone(world, fleet.owner);

    const sam = await driverPhone(world, fleet.driver);
    await sam.tap('Report a fault');
    await sam.tap('Fault on: TRL1');
    await describeFault(sam, { severity: 'Critical', description: 'Trailer brakes lock on' });
    await sam.tap('Report fault');
    await sam.see(/don't tow TRL1 any further/);
    await office.see('Fault: TRL1');
    await office.see(/^Shift · Sam Lee.*TRL1: Unfit/);
    await endShift(sam, 1100);

    const kim = await driverPhone(world, await world.api.member(fleet.owner, { name: 'Kim Ray' }));
    await kim.tap('Start pre-start');
    await kim.tap(/^ABC123, Fit/);
    await kim.fill('Odometer', 1100);
    await kim.tap('Add trailer');
    await kim.see(/Trailer brakes lock on/);
    await kim.see(/^Trailer · TRL2/);
    await kim.notSee(/^Trailer · TRL1/);
    await kim.tap('Close');
    await kim.tap('Continue');
    await pass(kim, ...ITEMS);
    await kim.tap('Submit');
    await kim.see(/Drive safely/);
    await kim.tap('Done');

    await office.tap(/^Not acknowledged · Trailer brakes lock on/);
    await office.see('TRL1 is unfit to tow');
    await office.tap('Resolve');
    await office.fill('Resolution note', 'New brake valve');
    await office.tap('Mark resolved');
    await office.see(/New brake valve/);

    await kim.tap('Add trailer');
    await kim.tap(/^Trailer · TRL1.*Fit/);
    await kim.see(/New brake valve/);
    await passTrailer(kim);
    await kim.tap('Submit');
    await kim.tap('Done');
    await kim.see('ABC123 + TRL1');
    const [{ flags, trailers }] = (await fleet.owner.get('/dashboard')).drivers;
    assert.deepEqual([flags, trailers.map(({ registration }) => registration)], [[], ['TRL1']]);
  },
);
