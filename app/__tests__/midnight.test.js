import { SECOND } from '@prestart/domain';
import { act, renderHook } from '@testing-library/react-native';

import { useWhen } from '../hooks/common/useCompanyTime';
import useFleetReadiness from '../hooks/home/useFleetReadiness';
import { sampleCompany } from '../test-utils/samplePrestart';

const CHECKED_AT = '2026-03-04T04:30:00+10:00';
const mockState = { session: { current: 'pat', accounts: { pat: { me: { company: sampleCompany } } } } };
const mockFleet = { data: [{ faults: [], checked_today: true, last_checked_at: CHECKED_AT }] };

jest.mock('react-redux', () => ({ useSelector: (select) => select(mockState) }));
jest.mock('../hooks/common/useRuntime', () => () => ({ clock: { now: () => Date.now() } }));
jest.mock('../hooks/alerts/useCheckSchedule', () => ({ useSavedSchedule: () => ({}) }));
jest.mock('../hooks/setup/useSetupReads', () => ({ useAllVehicles: () => mockFleet }));

afterEach(() => jest.useRealTimers());

test('a screen that is left open turns over at the company’s midnight, with no word from the server', () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-04T23:59:50+10:00') });
  const { result } = renderHook(() => [useWhen()(CHECKED_AT), useFleetReadiness().ranked[0].checked_today]);
  act(() => jest.advanceTimersByTime(9 * SECOND));
  expect(result.current).toEqual(['Today, 04:30', true]);
  act(() => jest.advanceTimersByTime(6 * SECOND));
  expect(result.current).toEqual(['Yesterday, 04:30', false]);
});
