import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Platform, RefreshControl } from 'react-native';

import { officePhone, openList, seeRows } from '../../e2e/support/office';
import { DateField, FieldError } from '../components/common';
import { scenario } from '../test-utils/driver/scenario';

// What screens do on a phone that a browser can't show.

scenario('pulling a list down reloads it', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await world.phone();
  // With no stream ever open, nothing but the pull can bring the news.
  phone.link.refuse(/^GET \/alerts\/stream/, { status: 503 });
  await phone.signIn(fleet.owner.phone);
  await openList(phone, 'Pre-starts');
  await phone.see('No pre-starts yet');
  await world.api.prestart(fleet, { shift: false });
  expect(await phone.count(/^Pre-start · /)).toBe(0);

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await seeRows(phone, 'Pre-start', 1);
});

scenario("the platform's own parts follow the chosen appearance", async (world) => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  const phone = await officePhone(world, await world.api.company());
  await phone.tap('Settings');
  await phone.tap('Dark');
  await world.eventually(() => expect(setScheme).toHaveBeenLastCalledWith('dark'));
  await phone.tap('System');
  await world.eventually(() => expect(setScheme).toHaveBeenLastCalledWith('unspecified'));
});

test("an open calendar keeps its handlers, since new ones reset Android's dialog", async () => {
  const onChange = jest.fn();
  const field = () => <DateField label="From" value={null} max="2027-01-06" onChange={onChange} />;
  render(field());
  await userEvent.press(screen.getByRole('button', { name: 'From' }));
  const { onValueChange, onDismiss } = screen.UNSAFE_getByType(DateTimePicker).props;
  screen.rerender(field());
  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({ onValueChange, onDismiss });
});

test('an error is announced on iOS, which has no live regions, and not twice on Android', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  render(<FieldError message="Name is required." />);
  expect(announce.mock.calls.map(([words]) => words)).toEqual(Platform.OS === 'ios' ? ['Name is required.'] : []);
});
