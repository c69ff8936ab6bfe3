import { AppState, Platform } from 'react-native';

import { phoneState } from '../phoneState';

export const { LocationAccuracy: Accuracy, LocationActivityType: ActivityType } = jest.requireActual(
  'expo-location/src/Location.types',
);

/** The phone's location settings. `answers` is what its user will say to each prompt, and `prompts` those shown. */
export const gps = () =>
  phoneState('location', () => ({
    servicesOn: true,
    precise: true,
    foreground: 'granted',
    background: 'granted',
    answers: { foreground: 'granted', background: 'granted' },
    prompts: [],
    tasks: new Map(),
    watches: new Set(),
  }));

const isAndroid = Platform.OS === 'android';

function permission(kind) {
  const { foreground, precise, [kind]: own } = gps();
  const status = foreground === 'granted' ? own : foreground;
  const detail = isAndroid
    ? { android: { accuracy: foreground !== 'granted' ? 'none' : precise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: precise ? 'full' : 'reduced' } };
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never', ...detail };
}

function prompt(kind) {
  if (permission(kind).status === 'undetermined') {
    gps().prompts.push(kind);
    gps()[kind] = gps().answers[kind];
  }
  return permission(kind);
}

function demandAccess() {
  if (!isAndroid && !gps().servicesOn) throw new Error('Location services are disabled');
  if (gps().foreground !== 'granted') throw new Error('Not authorized to use location services');
}

export const hasServicesEnabledAsync = async () => gps().servicesOn;
export const getForegroundPermissionsAsync = async () => permission('foreground');
export const getBackgroundPermissionsAsync = async () => permission('background');
export const requestForegroundPermissionsAsync = async () => prompt('foreground');
export const requestBackgroundPermissionsAsync = async () => prompt('background');
export const hasStartedLocationUpdatesAsync = async (name) => gps().tasks.has(name);

/** Android lists a service's notification among the app's own, until the service stops. */
function showService(service) {
  const tray = require('expo-notifications').centre();
  tray.services = service ? [{ title: service.notificationTitle, body: service.notificationBody }] : [];
}

/** Tasks outlive a restart or an update. Android's service doesn't. */
export const restartPhone = () => showService(null);

/** Only Android checks the background permission, and only for a task with no service. */
export async function startLocationUpdatesAsync(name, options) {
  demandAccess();
  if (isAndroid && options.foregroundService && AppState.currentState === 'background') {
    throw new Error("Couldn't start the foreground service while the app is in the background");
  }
  if (isAndroid && !options.foregroundService && gps().background !== 'granted') {
    throw new Error('Not authorized to use background location services');
  }
  gps().tasks.set(name, { options });
  showService(isAndroid && options.foregroundService);
}

export async function stopLocationUpdatesAsync(name) {
  if (!gps().tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  showService(null);
}

export async function watchPositionAsync(options, callback) {
  demandAccess();
  const { watches } = gps();
  const watch = { options, callback };
  watches.add(watch);
  return { remove: () => void watches.delete(watch) };
}

const metresApart = (a, b) => require('geolib').getDistance(a.coords, b.coords);

/** Android wants both intervals met. iOS ignores the time, and pauses while parked unless it was told not to. */
function admit(listener, fix) {
  const { last, options } = listener;
  if (last) {
    const metres = metresApart(last, fix);
    if (metres < (options.distanceInterval ?? 0)) return false;
    if (isAndroid && fix.timestamp - last.timestamp < (options.timeInterval ?? 0)) return false;
    if (!isAndroid && !listener.callback && metres === 0 && options.pausesUpdatesAutomatically !== false) return false;
  }
  listener.last = fix;
  return true;
}

/** Has the phone find itself at these places. In the background, watches get nothing and tasks get batches. */
export async function reportFixes(places) {
  const { servicesOn, foreground, tasks, watches } = gps();
  if (!servicesOn || foreground !== 'granted') return;
  const inFront = AppState.currentState !== 'background';
  const fixes = places.map(({ lat, lng, accuracy = 8, time = Date.now() }) => ({
    coords: { latitude: lat, longitude: lng, accuracy, altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 },
    timestamp: time,
  }));
  for (const watch of inFront ? watches : []) {
    fixes.filter((fix) => admit(watch, fix)).forEach((fix) => watch.callback(fix));
  }
  for (const [name, task] of [...tasks]) {
    const locations = [...(task.deferred ?? []), ...fixes.filter((fix) => admit(task, fix))];
    if (locations.length === 0) continue;
    task.reportedAt ??= locations[0].timestamp;
    const due = inFront || task.last.timestamp - task.reportedAt >= (task.options.deferredUpdatesInterval ?? 0);
    task.deferred = due ? [] : locations;
    if (!due) continue;
    task.reportedAt = task.last.timestamp;
    if (!(await require('expo-task-manager').runTask(name, { data: { locations } }))) tasks.delete(name);
  }
}
