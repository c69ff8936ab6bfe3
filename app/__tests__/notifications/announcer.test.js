import { openAlertMemory } from '../../services/notifications/alertMemory';
import { createAnnouncer } from '../../services/notifications/announcer';
import { createLocalGateway } from '../../services/notifications/localGateway';
import { createTimers } from '../../services/sync/timers';

const fault = (id, severity) => ({ id, kind: 'fault', severity, title: `Fault: ${id}` });
const started = (id) => ({ id, kind: 'shift_start', title: 'Shift started' });
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** On a phone whose storage has failed and that has no tray, so that only a toast can count as seen. */
async function announcing() {
  const broken = () => Promise.reject(new Error('disk I/O error'));
  const gateway = createLocalGateway();
  const told = { toasts: [], seen: [], rung: () => gateway.log.map(({ title }) => title) };
  const announcer = createAnnouncer({
    gateway,
    memory: await openAlertMemory({ getItem: broken, setItem: broken }, 'member', 0),
    timers: createTimers(globalThis),
    isInFront: () => true,
    showToast({ title }) {
      const count = told.toasts.push(title);
      return () => told.toasts.length === count;
    },
    onSeen: ({ id }) => told.seen.push(id),
    onIdle: () => {},
  });
  return { ...announcer, ...told };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the toast of a fault is not hidden by the shift that follows it', async () => {
  const { take, toasts, seen } = await announcing();
  take(fault('A', 'major'));
  await pass(50);
  take(started('s'));
  await pass(5000);
  expect([toasts, seen]).toEqual([['Fault: A'], ['A']]);
  await pass(3000);
  expect([toasts, seen]).toEqual([
    ['Fault: A', 'Shift started'],
    ['A', 's'],
  ]);
});

test('a toast that a more urgent alert replaces at once is not confirmed until it has had its own turn', async () => {
  const { take, toasts, seen } = await announcing();
  take(fault('A', 'major'));
  await pass(300);
  take(fault('B', 'critical'));
  await pass(5900);
  expect([toasts, seen]).toEqual([['Fault: A', 'Fault: B'], ['B']]);
  await pass(20_000);
  expect([toasts.slice(2), seen]).toEqual([['Fault: A'], ['B', 'A']]);
});

test('nor is one that the app’s own message replaces', async () => {
  const { take, toasts, seen } = await announcing();
  take(fault('A', 'critical'));
  await pass(300);
  toasts.push('Vehicle saved');
  await pass(5000);
  expect(seen).toEqual([]);
  await pass(20_000);
  expect([toasts, seen]).toEqual([['Fault: A', 'Vehicle saved', 'Fault: A'], ['A']]);
});

test('of alerts that come together the most urgent is toasted, and a summary of the rest confirms none', async () => {
  const { take, toasts, seen } = await announcing();
  [fault('A', 'minor'), started('s'), fault('B', 'critical')].forEach((alert) => take(alert));
  await pass(20_000);
  expect([toasts, seen]).toEqual([['Fault: B', '2 more alerts'], ['B']]);
});

test('when a whole depot starts at once the ringing is held back, but never for a serious fault', async () => {
  const { take, rung } = await announcing();
  for (let shift = 0; shift < 40; shift += 1) {
    take(started(`s${shift}`));
    await pass(100);
  }
  take(fault('A', 'major'));
  await pass(0);
  expect(rung()).toEqual([...Array(10).fill('Shift started'), 'Fault: A']);
  await pass(10_000);
  expect(rung().slice(11)).toEqual([...Array(3).fill('Shift started'), '27 more alerts']);
});

test('an alert that a push has rung for is toasted and does not ring again', async () => {
  const { take, toasts, rung } = await announcing();
  take({ ...fault('A', 'major'), wasNotified: true }, { late: true });
  await pass(1000);
  expect([toasts, rung()]).toEqual([['Fault: A'], []]);
});

test('an alert already read, or already told, is not told', async () => {
  const { take, toasts } = await announcing();
  take({ ...fault('A', 'major'), read_at: '2027-01-06T04:30:00.000Z' });
  take(fault('B', 'major'));
  take(fault('B', 'major'));
  await pass(20_000);
  take(fault('B', 'major'));
  await pass(20_000);
  expect(toasts).toEqual(['Fault: B']);
});
