import { HOUR, MINUTE, toIso } from '@prestart/domain';
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { Linking, Platform } from 'react-native';

import { Button } from '../../components/common';
import LocationBanner from '../../components/Map/LocationBanner';
import TrackingBadge from '../../components/Map/TrackingBadge';
import useLocationAccess from '../../hooks/location/useLocationAccess';
import { pointStore } from '../../services/location/pointStore';
import { withRuntime } from '../../test-utils/withRuntime';

// React Native loads its parts on first use, and with a cold Babel cache that outlasts the default second.
configure({ asyncUtilTimeout: 20_000 });

const app = withRuntime();
const NEW_INSTALL = { foreground: 'undetermined', background: 'undetermined' };

const tap = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const shiftFrom = (msAgo) => ({ id: 'shift', start_at: toIso(Date.now() - msAgo) });

function Continue({ onNext }) {
  const { askOnce } = useLocationAccess();
  return <Button label="Continue" onPress={() => askOnce().then(onNext)} />;
}

describe('before the first checklist', () => {
  let onNext;
  beforeEach(async () => {
    Object.assign(gps(), NEW_INSTALL);
    onNext = jest.fn();
    render(<Continue onNext={onNext} />, app);
    await tap('Continue');
    await screen.findByText(/even when the app is closed or not in use/);
  });

  test('the disclosure comes before the system’s prompts', async () => {
    expect(gps().prompts).toEqual([]);
    await tap('Share location');
    await waitFor(() => expect(gps().prompts).toEqual(['foreground', 'background']));
    expect(onNext).toHaveBeenCalledTimes(1);
  });

  test('"Not now" lets the driver on, and is not asked again', async () => {
    await tap('Not now');
    await tap('Continue');
    await waitFor(() => expect(onNext).toHaveBeenCalledTimes(2));
    expect(gps().prompts).toEqual([]);
  });
});

describe('the banner', () => {
  test('turns location on, by way of the disclosure, and then goes', async () => {
    Object.assign(gps(), NEW_INSTALL);
    render(<LocationBanner />, app);
    await tap('Turn on location');
    await tap('Share location');
    await waitFor(() => expect(screen.queryByText(/Location is|Tracking only/)).toBeNull());
    expect(gps().background).toBe('granted');
  });

  test.each([
    [{ foreground: 'denied' }, 'Location is not allowed'],
    [{ background: 'denied' }, 'Tracking only while the app is open'],
    [{ precise: false }, 'Precise location is off'],
    [{ servicesOn: false }, 'Location is switched off'],
  ])('explains %j and leads to Settings', async (settings, title) => {
    const opener = settings.servicesOn === false && Platform.OS === 'android' ? 'sendIntent' : 'openSettings';
    const open = jest.spyOn(Linking, opener).mockClear().mockResolvedValue();
    Object.assign(gps(), settings);
    render(<LocationBanner />, app);
    await screen.findByText(title);
    await tap('Open location settings');
    expect(open).toHaveBeenCalledTimes(1);
  });
});

describe('the badge', () => {
  const addPoint = (msAgo) =>
    pointStore.add([
      {
        client_id: `${msAgo}`,
        account: 'sam',
        shift_id: 'shift',
        lat: 1,
        lng: 2,
        recorded_at: toIso(Date.now() - msAgo),
      },
    ]);

  async function showBadge(shift) {
    render(<TrackingBadge shift={shift} />, app);
    await act(async () => {});
  }

  test('goes by the last point', async () => {
    await addPoint(3 * MINUTE);
    await showBadge(shiftFrom(HOUR));
    expect(screen.getByText('Tracking on, waiting for GPS')).toBeOnTheScreen();
    await act(() => addPoint(0));
    expect(screen.getByText('Tracking on')).toBeOnTheScreen();
  });

  test('says when there is no permission', async () => {
    gps().foreground = 'denied';
    await showBadge(shiftFrom(HOUR));
    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  test('says when the 16 hours are up', async () => {
    await showBadge(shiftFrom(17 * HOUR));
    expect(screen.getByText('Tracking stopped')).toBeOnTheScreen();
  });
});
