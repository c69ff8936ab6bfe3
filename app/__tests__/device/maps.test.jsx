import { setOnline } from '@react-native-community/netinfo';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { build } from 'expo-constants';
import { Button } from 'react-native';

import FleetMap from '../../components/Map/FleetMap';
import RouteMap from '../../components/Map/RouteMap';
import { keyValueStore } from '../../services/device/keyValueStore';
import { AppearanceProvider, useAppearance } from '../../settings/appearance';
import { withRuntime } from '../../test-utils/withRuntime';

const app = withRuntime();

const point = (lat, minute, accuracy_m = 5) => ({
  lat,
  lng: 151,
  accuracy_m,
  recorded_at: `2026-03-04T06:${minute}:00Z`,
});
const POINTS = [point(-33.8, 10), point(-33.81, 11), point(-20, 12, 3000)];

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const driversNow = () => [
  { shift_id: 'a', driver_name: 'Sam Lee', position: { lat: -33.8, lng: 151, recorded_at: minutesAgo(7) } },
  { shift_id: 'b', driver_name: 'Kim Ito', position: null },
];

const around = (latitude, span) => ({ latitude, longitude: 151, latitudeDelta: span, longitudeDelta: span });

const addKeys = () => (build().googleMaps = { ios: true, android: true });

test('with no key the route is drawn, without its wild fix, and Google’s map is never mounted', () => {
  render(<RouteMap points={POINTS} />, app);
  expect(screen.getByRole('img', { name: 'Route map' })).toBeOnTheScreen();
  for (const text of ['Start', '06:10', 'End', '06:11']) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByTestId('google-map', { includeHiddenElements: true })).toBeNull();
});

test('with a key, Google’s map takes over once its tiles load', () => {
  addKeys();
  render(<RouteMap points={POINTS} />, app);
  expect(screen.getByTestId('google-map').props.provider).toBe('google');
  expect(screen.getByTestId('google-line').props.coordinates).toHaveLength(2);
  expect(screen.queryByRole('img', { name: 'Route map' })).toBeNull();
});

test('Google’s map follows a growing route until the user moves it', () => {
  addKeys();
  const centre = () => screen.getByTestId('google-map').props.region.latitude;
  render(<RouteMap live points={[point(-33, 10)]} />, app);
  screen.rerender(<RouteMap live points={[point(-33, 10), point(-34, 11)]} />);
  expect(centre()).toBe(-33.5);

  fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', around(-33.5, 1), { isGesture: true });
  screen.rerender(<RouteMap live points={[point(-33, 10), point(-35, 12)]} />);
  expect(centre()).toBe(-33.5);
});

test('a shift with no usable point says so', () => {
  addKeys();
  render(<RouteMap points={POINTS.slice(2)} />, app);
  expect(screen.getByText('No location was recorded.')).toBeOnTheScreen();
});

test.each([
  ['no key', () => {}],
  ['a key', addKeys],
  ['a key but no tiles', () => [addKeys(), setOnline(false)]],
])('with %s, a driver shows with the age of their position and opens on a tap', async (_, arrange) => {
  arrange();
  const [drivers, onOpen] = [driversNow(), jest.fn()];
  render(<FleetMap drivers={drivers} onOpen={onOpen} />, app);
  expect(screen.getByText('7 min ago')).toBeOnTheScreen();
  expect(screen.queryByText('Kim Ito')).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: /^Sam Lee, .+, on the map$/ }));
  expect(onOpen).toHaveBeenCalledWith(drivers[0]);
});

test('on Google’s map, drivers in one yard share a mark until it is zoomed in on', () => {
  addKeys();
  const at = (driver_name, lat, minutes) => ({
    shift_id: driver_name,
    driver_name,
    position: { lat, lng: 151, recorded_at: minutesAgo(minutes) },
  });
  const titles = () => screen.getAllByLabelText(/, on the map$/).map(({ props }) => props.accessibilityLabel);
  render(<FleetMap drivers={[at('Sam', -33.8, 2), at('Kim', -33.801, 9), at('Jo', -34, 2)]} />, app);
  expect(titles()).toEqual([expect.stringMatching(/^2 drivers, 1 out of date/), expect.stringMatching(/^Jo/)]);

  fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', around(-33.8, 0.003), { isGesture: true });
  expect(titles().map((title) => title.split(',')[0])).toEqual(['Sam', 'Kim', 'Jo']);
});

test('Google’s map follows a change of theme', async () => {
  addKeys();
  function GoDark() {
    const { setAppearance } = useAppearance();
    return <Button title="Dark" onPress={() => setAppearance('dark')} />;
  }
  render(
    <AppearanceProvider store={keyValueStore}>
      <GoDark />
      <RouteMap points={POINTS} />
    </AppearanceProvider>,
    app,
  );
  expect((await screen.findByTestId('google-map')).props.theme).toBe('light');
  fireEvent.press(screen.getByText(/dark/i));
  expect(screen.getByTestId('google-map').props.theme).toBe('dark');
});
