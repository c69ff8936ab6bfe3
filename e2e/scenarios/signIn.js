import assert from 'node:assert/strict';

import { MINUTE, SECOND } from '@prestart/domain';

import { scenario } from '#scenario';

const NUMBER = '+61 412 345 678';
const WRONG = /That code is not right/;

async function atCodeEntry(world) {
  const phone = await world.phone();
  await phone.fill('Phone number', NUMBER);
  await phone.tap('Send code');
  await phone.see(`Sent to ${NUMBER}`);
  return phone;
}

scenario('a malformed number or no connection is explained, and what was typed stays', async (world) => {
  const phone = await world.phone();
  await phone.fill('Phone number', '0412 345 678');
  await phone.tap('Send code');
  await phone.see(/Phone number must start with \+/);
  assert.equal(await phone.valueOf('Phone number'), '0412 345 678');

  await phone.fill('Phone number', '+61 (0)412-345-678');
  phone.link.cut();
  await phone.tap('Send code');
  await phone.see(/Can't reach the server/);
  phone.link.restore();
  await phone.tap('Send code');
  await phone.see(`Sent to ${NUMBER}`);
});

scenario(
  'a wrong code shows inline and is tried once, resending waits 30 s, and a code lasts 5 minutes',
  async (world) => {
    const phone = await atCodeEntry(world);
    assert.equal(await phone.isDisabled(/Resend code in \d+ s/), true);

    await world.advance(30 * SECOND + 5 * SECOND);
    await phone.fill('Code', '111111');
    await phone.see(WRONG);
    await phone.tap('Sign in');
    await phone.untilIdle();
    await phone.see(WRONG);
    assert.equal(phone.link.requests.filter((line) => line.endsWith('/verify')).length, 1);
    await phone.tap('Resend code');
    await phone.see(/Resend code in \d+ s/);
    await phone.notSee(WRONG);

    await world.advance(5 * MINUTE);
    await phone.fill('Code', '123456');
    await phone.see('That code has expired. Ask for a new one.');
    await phone.tap('Resend code');
    await phone.notSee(/expired/);
    await phone.fill('Code', '123 456');
    await phone.see('Create a company');
  },
);

scenario('going back to the number and on again within 30 s still takes the code that was sent', async (world) => {
  const phone = await atCodeEntry(world);
  await phone.tap('Change number');
  await phone.tap('Send code');
  await phone.fill('Code', '123456');
  await phone.see('Create a company');
});

scenario('five wrong codes lock that number for 15 minutes, through a restart', async (world) => {
  const phone = await atCodeEntry(world);
  for (const digit of '1234') {
    await phone.fill('Code', digit.repeat(6));
    await phone.see(WRONG);
    await phone.fill('Code', '');
    await phone.notSee(WRONG);
  }
  await phone.fill('Code', '555555');
  await phone.see('Sign-in is locked');
  assert.equal(await phone.isDisabled(/Try again in 1[45]:\d\d/), true);

  await phone.fill('Phone number', '+61 412 345 679');
  await phone.see('Send code');

  await phone.relaunch();
  await phone.fill('Phone number', NUMBER);
  await phone.tap('Send code');
  await phone.see('Sign-in is locked');

  await world.advance(15 * MINUTE);
  await phone.relaunch();
  await phone.signIn(NUMBER);
  await phone.see('Create a company');
});

scenario('a session that the server no longer knows leads to sign-in, with the reason', async (world) => {
  const { driver } = await world.api.fleet();
  const phone = await world.phone();
  await phone.signIn(driver.phone);
  await phone.see('Start pre-start');
  await driver.delete('/me');
  await phone.see('Send code');
  await phone.see('This account was deleted.');
});
