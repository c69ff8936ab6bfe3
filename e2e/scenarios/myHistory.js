import assert from 'node:assert/strict';

import { DAY, HOUR } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, driverPhone, pass } from '../support/driving.js';

scenario('Home lists five records, and History filters them all by status, with no signal too', async (world) => {
  const fleet = await world.api.fleet();
  for (const faults of [{}, { Mirrors: { severity: 'minor', description: 'Chipped' } }, {}]) {
    const { shift } = await world.api.prestart(fleet, { faults });
    await world.advance(HOUR);
    await world.api.endShift(fleet.driver, shift);
    await world.advance(DAY - HOUR);
  }
  const colleague = await world.api.member(fleet.owner, { name: 'Kim Ray' });
  await world.api.prestart({ ...fleet, driver: colleague }, { shift: false });

  const phone = await driverPhone(world, fleet.driver);
  await phone.see('Shift · ABC123', { times: 3 });
  await phone.see('Pre-start · ABC123', { times: 2 });
  await beginCheck(phone);
  await pass(phone, 'Brakes');
  await phone.back();

  await phone.tap('History');
  await phone.see('Yesterday');
  await phone.see('Pre-start · ABC123', { times: 4 });
  await phone.tap('Failed');
  await phone.see('Pre-start · ABC123', { times: 1 });
  await phone.tap(/^Pre-start · ABC123, .*1 fault/);
  await phone.see('Chipped');
  await phone.back();

  await phone.goOffline();
  await phone.tap('Ended');
  await phone.see('Shift · ABC123', { times: 3 });
  assert.equal(await phone.count('Pre-start · ABC123'), 0);
  await phone.tap('Unfit');
  await phone.see('No records with that status');
  await phone.tap('Draft');
  await phone.tap(/^Pre-start · ABC123, .*Draft/);
  await phone.see('25%');
});
