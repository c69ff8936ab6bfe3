import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { HOUR, LIMITS, MINUTE, SECOND, toIso } from '#domain';

import { textFor } from '../src/alerts/texts.js';
import { registerPhone, startAlerting } from './support/alerting.js';
import { withReporting } from './support/reporting.js';

const PUBLIC_URL = 'https://fleet.example.com';
const wordsIn = (texts) => texts.bodies().map(({ text }) => text);

/** Both gateways are down until `mend()`, which forgets what they were sent meanwhile and lets the retries run. */
async function startOutage(t) {
  const fleet = withReporting(await startAlerting(t));
  const gateways = [fleet.texts, fleet.pushes];
  for (const gateway of gateways) gateway.answer = () => ({ status: 503 });
  await registerPhone(fleet.owner, 'owner');
  async function mend() {
    await fleet.pass();
    for (const gateway of gateways) Object.assign(gateway, { answer: () => ({}), requests: [] });
    await fleet.pass(5 * MINUTE);
    await fleet.pass(5 * MINUTE);
  }
  return { ...fleet, mend };
}

async function waitThroughTwoReminders({ pass }) {
  for (const wait of [10 * SECOND, 10 * MINUTE, 10 * SECOND, 20 * MINUTE, 40 * SECOND]) await pass(wait);
}

for (const status of ['acknowledged', 'resolved']) {
  test(`nothing is sent after an outage about a fault that was ${status} during it`, async (t) => {
    const fleet = await startOutage(t);
    const fault = await fleet.report(fleet.sam, 'critical');
    await waitThroughTwoReminders(fleet);
    await fleet.owner.patch(`/defects/${fault.id}`, { status, resolution_note: 'Bled' });
    await fleet.mend();
    const pushed = fleet.pushes.bodies().map(({ data }) => data.kind);
    assert.deepEqual([wordsIn(fleet.texts), pushed], [[], status === 'resolved' ? ['vehicle_returned'] : []]);
  });
}

test('a fault that is still unanswered after an outage goes once, with its true age', async (t) => {
  const fleet = await startOutage(t);
  await fleet.report(fleet.sam, { severity: 'critical', description: 'No brakes' });
  await waitThroughTwoReminders(fleet);
  await fleet.mend();
  const text = `Fault: ABC123 (not acknowledged)\nCritical: No brakes\nSam Lee ${fleet.sam.phone}\nReported 36 min ago`;
  assert.deepEqual([wordsIn(fleet.texts), fleet.pushes.requests.length], [[text], 1]);
});

test('a waiting text has the words, driver and registration of the moment that it is sent', async (t) => {
  const { owner, sam, kim, truck, report, texts, pass, mend } = await startOutage(t);
  const { id } = await report(sam, 'minor');
  await pass(HOUR);
  await report(kim, { severity: 'major', description: 'Hanging off', repeat_of: id, worse: true });
  await owner.patch(`/vehicles/${truck.id}`, { registration: 'NEW111' });
  await mend();
  assert.deepEqual(wordsIn(texts), [`Fault: NEW111\nMajor: Hanging off\nKim Wu ${kim.phone}\nReported 5 min ago`]);
});

test('a fault that took over a duplicate’s words is texted with the driver who wrote them', async (t) => {
  const { owner, sam, kim, report, texts, pass, mend } = await startOutage(t);
  const kept = await report(sam, 'minor');
  await pass(HOUR);
  const { id } = await report(kim, { severity: 'critical', description: 'Burst' });
  const duplicate = { status: 'resolved', outcome: 'duplicate', duplicate_of: kept.id, resolution_note: 'Same tyre' };
  await owner.patch(`/defects/${id}`, duplicate);
  await mend();
  assert.equal(wordsIn(texts)[0], `Fault: ABC123\nCritical: Burst\nKim Wu ${kim.phone}\nReported 5 min ago`);
});

test('a waiting push never calls a vehicle fit that is unfit again, nor stops one that is fit', async (t) => {
  const { sam, kim, submit, report, resolve, pushes, pass, mend } = await startOutage(t);
  await registerPhone(kim, 'kim');
  await submit(kim);
  const kindsPushed = () => pushes.bodies().map(({ data }) => data.kind);
  const first = await report(sam, 'critical');
  // Its push must fail before the repair, or it would be dropped as untrue instead of waiting.
  await pass();
  await resolve(first);
  const again = await report(sam, 'critical');
  await mend();
  assert.deepEqual(
    kindsPushed().filter((kind) => kind.startsWith('vehicle')),
    ['vehicle_unfit', 'vehicle_unfit'],
  );

  pushes.answer = () => ({ status: 503 });
  const third = await report(sam, 'critical');
  await pass();
  for (const fault of [again, third]) await resolve(fault);
  await mend();
  assert.deepEqual(kindsPushed().sort(), ['vehicle_fit', 'vehicle_returned']);
});

test('a text names the driver and their number, links to the fault, and folds smart punctuation', async (t) => {
  const { sam, report, texts, pass } = await startAlerting(t, { env: { PUBLIC_URL } });
  const description = 'Won’t stop – “spongy”\npedal…';
  const [fault] = (await report({ Brakes: { severity: 'critical', description } })).defects;
  await pass(10 * SECOND);
  assert.deepEqual(wordsIn(texts)[0].split('\n'), [
    'Fault: ABC123',
    `Critical: Won't stop - "spongy" pedal...`,
    `Sam Lee ${sam.phone}`,
    `${PUBLIC_URL}/app/defects/${fault.id}`,
  ]);
});

test('only the faults that a text had room for are recorded as texted', async (t) => {
  const { owner, report, texts, pass } = await startAlerting(t, { env: { PUBLIC_URL } });
  const long = (label) => [label, { severity: 'critical', description: `${label} ${'сломан '.repeat(100)}` }];
  const { defects } = await report(Object.fromEntries(['Mirrors', 'Tyres', 'Brakes'].map(long)));
  await pass(10 * SECOND);
  const [text] = wordsIn(texts);
  const wasTexted = async ({ id }) =>
    (await owner.get(`/defects/${id}`)).timeline.some((step) => step.detail === 'text');
  assert.deepEqual(await Promise.all(defects.map(wasTexted)), [true, true, false]);
  assert.match(text, /Critical: Mirrors.*\nCritical: Tyres.*\nSam Lee[^]*\nAnd 1 more in the app$/);
});

test('a text for very many faults leads with the worst, and does not claim to count them all', async (t) => {
  const { sam, check, texts, pass } = await startAlerting(t);
  const body = check({ faults: { Mirrors: 'minor', Brakes: 'critical' }, shift: null });
  body.answers[0].faults = Array.from({ length: 40 }, () => ({ ...body.answers[0].fault, client_id: randomUUID() }));
  await sam.post('/prestarts', body);
  await pass(10 * SECOND);
  assert.match(wordsIn(texts)[0], /^.*\nCritical: Brakes[^]*\nAnd at least \d+ more in the app$/);
});

test('any text is within 3 segments, or 5 in another script, with its title, number and link whole', () => {
  const now = Date.parse('2027-01-06T00:00:00Z');
  const wordsOf = (letters, maxLength) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength, size: 'max' });
  const faultsIn = (letters) =>
    fc.array(fc.tuple(wordsOf(letters, 1000), wordsOf(letters, LIMITS.name), fc.nat(9 * HOUR)), { minLength: 1 });
  const id = '0192f0c1-7a2b-7c3d-8e4f-5a6b7c8d9e0f';
  const link = `${PUBLIC_URL}/app/defects/${id}`;
  for (const [letters, lengthOf, longest] of [
    ['ab é’“—…[€', (text) => text.length + text.replace(/[^[€]/g, '').length, 3 * 153],
    ['ж文🚚', (text) => text.length, 5 * 67],
  ]) {
    const holds = fc.property(faultsIn(letters), (faults) => {
      const alerts = faults.map(([description, name, age]) => ({
        root_defect_id: id,
        title: 'Fault: ABC123 (not acknowledged)',
        body: `Critical: ${description}`,
        report: { name, phone: '+61412345678', at: toIso(now - age) },
      }));
      const { text, carried } = textFor(alerts, { now, publicUrl: PUBLIC_URL });
      const lines = text.split('\n');
      assert.ok(lengthOf(text) <= longest, text);
      assert.doesNotMatch(text, /[’“—…]/);
      assert.ok(lines[0] === alerts[0].title && lines.includes(link) && text.includes('+61412345678'), text);
      assert.equal(lines.filter((line) => line.startsWith('Critical:')).length, carried.length);
    });
    fc.assert(holds, { seed: 1 });
  }
});
