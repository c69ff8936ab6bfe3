import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createPhone } from '../../e2e/support/phone';
import { stretchTimeouts } from '../../e2e/support/stretchTimeouts';
import { Loaded } from '../components/common';
import { readTree } from '../test-utils/driver/readTree';

// What scenarios rely on, so that they neither pass nor fail by the speed of the machine.

afterEach(() => jest.useRealTimers());

test('notSee fails on a screen that is blank or still loading, and passes once it has loaded', async () => {
  const phone = createPhone({ pickUp() {}, read: () => readTree(screen.UNSAFE_root) });
  const notSeeFaults = () => phone.notSee('Faults', { timeout: 0 });
  const list = (data) => <Loaded query={{ data }}>{(words) => <Text>{words}</Text>}</Loaded>;

  render(list(undefined));
  await expect(notSeeFaults()).rejects.toThrow('still loading');
  screen.rerender(list(''));
  await expect(notSeeFaults()).rejects.toThrow('still loading');
  screen.rerender(list('Faults'));
  await expect(notSeeFaults()).rejects.toThrow('still on the screen');
  screen.rerender(list('All clear'));
  await expect(notSeeFaults()).resolves.toBeUndefined();
});

test('a short time limit stands still while the server is working, and can be cancelled', async () => {
  jest.useFakeTimers();
  const [fakeSetTimeout, kept, cancelled] = [setTimeout, jest.fn(), jest.fn()];
  let isWorking = true;
  stretchTimeouts(() => isWorking);
  setTimeout(kept, 3000);
  const timer = setTimeout(cancelled, 3000);
  global.setTimeout = fakeSetTimeout;

  await jest.advanceTimersByTimeAsync(60_000);
  isWorking = false;
  await jest.advanceTimersByTimeAsync(2900);
  expect(kept).not.toHaveBeenCalled();
  clearTimeout(timer);
  await jest.advanceTimersByTimeAsync(10_000);
  expect([kept.mock.calls.length, cancelled.mock.calls.length]).toEqual([1, 0]);
});
