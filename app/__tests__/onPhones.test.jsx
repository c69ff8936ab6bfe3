import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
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

test('the highlighted day can be picked, and on iOS a change leaves the calendar open', async () => {
  const onChange = jest.fn();
  const calendar = () => screen.queryByLabelText('Calendar');
  async function pick(day) {
    await userEvent.press(screen.getByRole('button', { name: 'From' }));
    fireEvent.changeText(calendar(), day);
    fireEvent(calendar(), 'blur');
  }
  render(<DateField label="From" value={null} max="2027-01-06" onChange={onChange} />);
  await pick('2027-01-06');
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Use 6 Jan 2027' }));
  expect([onChange.mock.calls, calendar()]).toEqual([[['2027-01-06']], null]);

  await pick('2026-12-06');
  expect(onChange).toHaveBeenLastCalledWith('2026-12-06');
  expect(calendar() !== null).toBe(Platform.OS === 'ios');
});

test('an error is announced on iOS, which has no live regions, and not twice on Android', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  render(<FieldError message="Name is required." />);
  expect(announce.mock.calls.map(([words]) => words)).toEqual(Platform.OS === 'ios' ? ['Name is required.'] : []);
});
